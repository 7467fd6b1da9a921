import { useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import AppInput from '../AppInput';
import AppText from '../AppText';
import FieldFrame from './FieldFrame';
import { useField, useFormContext } from './FormContext';

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    isLtr: true,
  },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true, isLtr: true },
  digits: { inputMode: 'numeric', isLtr: true },
  identifier: { autoCapitalize: 'characters', autoCorrect: false, isLtr: true },
  multiline: {
    multiline: true,
    submitBehavior: 'newline',
    returnKeyType: 'default',
    onSubmitEditing: undefined,
  },
};

/** `kind` picks the keyboard. `onDone` makes this the last field, whose return key calls it. */
export default function TextField({
  name,
  label,
  hint,
  suffix,
  kind = 'text',
  isInvalid,
  onDone,
  style,
  ...inputProps
}) {
  const field = useField(name);
  const { fieldRegistry } = useFormContext();
  const isLastInput = useSyncExternalStore(fieldRegistry.subscribe, () =>
    fieldRegistry.isLastInput(name),
  );
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      field={field}
      label={label}
      hint={hint}
      isFocused={isFocused}
      isInvalid={isInvalid}
      isLabelFloating={isFocused || Boolean(field.value)}
      style={style}
    >
      <AppInput
        ref={field.inputRef}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.setValue}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType={onDone || isLastInput ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={() => (onDone ?? field.focusNext)()}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
        style={kind === 'multiline' && styles.multiline}
      />
      {suffix ? <AppText secondary>{suffix}</AppText> : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 80,
    paddingTop: 16,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
});
