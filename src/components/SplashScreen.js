import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import SailMark from './SailMark';

/** Continues the native launch screen while the stored session is read. */
export default function SplashScreen() {
  return (
    <View style={styles.screen}>
      <SailMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
});
