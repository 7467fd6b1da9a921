import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/colors';
import { radius } from '../styles/spacing';
import { getInitials } from '../utils/text';
import AppText from './AppText';

export default function Avatar({ name, tone = 'info' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <AppText weight="black" color={color} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
