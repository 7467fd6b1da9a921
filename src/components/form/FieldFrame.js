import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';
import AppText from '../AppText';
import Touchable from '../Touchable';
import FieldMessage from './FieldMessage';

/** The outline, floating label and message of a field. It must sit on a white surface. */
export default function FieldFrame({
  field,
  label,
  hint,
  isLabelFloating,
  isFocused,
  isInvalid,
  pressableProps,
  style,
  children,
}) {
  const Box = pressableProps ? Touchable : View;
  return (
    <View ref={field.viewRef} collapsable={false} style={[styles.field, style]}>
      <Box
        {...pressableProps}
        style={[
          styles.box,
          isFocused && styles.focused,
          (isInvalid || field.errorCode) && styles.invalid,
        ]}
      >
        {children}
        <View
          aria-hidden
          style={[
            styles.label,
            isLabelFloating ? styles.floatingLabel : styles.restingLabel,
          ]}
        >
          <AppText
            variant={isLabelFloating ? 'small' : 'body'}
            secondary
            numberOfLines={1}
            style={isLabelFloating && styles.floatingText}
          >
            {label}
          </AppText>
        </View>
      </Box>
      <FieldMessage errorCode={field.errorCode} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingTop: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  restingLabel: { top: 0, height: sizes.input - 2, start: 14, end: 32 },
  floatingLabel: { top: -12, height: 22, start: 10, end: 10 },
  floatingText: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
  },
});
