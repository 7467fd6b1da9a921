import { SIGN_IN_CODE_LENGTH } from '@marsa/domain/auth';
import { normalizeDigits } from '@marsa/domain/input';
import { StyleSheet, View } from 'react-native';
import AppInput from '../../components/AppInput';
import AppText from '../../components/AppText';
import FieldMessage from '../../components/form/FieldMessage';
import { useField } from '../../components/form/FormContext';
import { useIsRtl } from '../../hooks/useLanguage';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';

/** Six boxes drawn under one invisible input, so that paste and code autofill work. */
export default function CodeField({ name, label }) {
  const field = useField(name);

  function setDigits(text) {
    const digits = normalizeDigits(text).replace(/\D/g, '');
    // Digits that are typed or pasted after a refused code start a new code.
    const startsNewCode =
      field.errorCode &&
      field.value.length === SIGN_IN_CODE_LENGTH &&
      digits.length > SIGN_IN_CODE_LENGTH;
    const startIndex = startsNewCode ? SIGN_IN_CODE_LENGTH : 0;
    field.setValue(digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH));
  }

  return (
    <View ref={field.viewRef} collapsable={false} style={styles.field}>
      <View style={[styles.boxes, useIsRtl() && styles.leftToRight]}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_box, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              index === field.value.length && styles.active,
              field.errorCode && styles.invalid,
            ]}
          >
            <AppText variant="title">{field.value[index]}</AppText>
          </View>
        ))}
        <AppInput
          aria-label={label}
          value={field.value}
          onChangeText={setDigits}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
      <FieldMessage errorCode={field.errorCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.md },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  leftToRight: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
});
