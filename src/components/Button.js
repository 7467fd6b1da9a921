import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, tones } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {
    color: colors.text,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  secondary: {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  },
  danger: { ...tones.danger, borderColor: tones.danger.backgroundColor },
  link: {
    color: colors.primaryText,
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
  },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = variant === 'link',
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const { color, ...surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      {...props}
      style={[
        styles.button,
        surface,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'subheading'}
        weight={variant === 'primary' ? 'black' : 'bold'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    gap: 6,
  },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
