import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../styles/colors';

export default function NativePdfView({ uri, label, onError }) {
  return (
    <Pdf
      accessibilityLabel={label}
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.background },
});
