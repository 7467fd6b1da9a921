import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { sizes, spacing } from '../styles/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A label with its value, as one row of a table. The value wraps below a label that leaves no room. */
export default function ValueRow({ label, value, isTotal, onPress }) {
  const Container = onPress ? Touchable : View;
  const weight = isTotal ? 'black' : 'regular';
  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      role={onPress ? 'button' : 'group'}
      {...(onPress && { onPress })}
      style={styles.row}
    >
      <View style={[layout.spreadRow, layout.fill]}>
        <AppText weight={weight} style={styles.text}>
          {label}
        </AppText>
        <AppText weight={weight} style={styles.text}>
          {value}
        </AppText>
      </View>
      {onPress && (
        <Icon name="chevron-right" size={20} color={colors.textSecondary} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
