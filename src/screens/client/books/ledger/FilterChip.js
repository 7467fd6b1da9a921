import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import { colors } from '../../../../styles/colors';
import { radius, sizes, spacing } from '../../../../styles/spacing';

/** A chip that shows a filter's value and opens its sheet. */
export default function FilterChip({ label, text, isActive, onPress }) {
  const color = isActive ? colors.inverseText : colors.text;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isActive && styles.active]}>
        <AppText
          variant="caption"
          weight={isActive ? 'bold' : 'regular'}
          color={color}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingStart: 14,
    paddingEnd: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: {
    borderColor: colors.inverseSurface,
    backgroundColor: colors.inverseSurface,
  },
  text: { flexShrink: 1 },
});
