import { View } from 'react-native';
import AppText from '../AppText';
import Chips from '../Chips';
import FieldMessage from './FieldMessage';
import { useField } from './FormContext';

/** `onChange` replaces the default write, for a choice that also changes other fields. */
export default function ChipsField({ name, label, hint, options, onChange }) {
  const field = useField(name);
  return (
    <View ref={field.viewRef} collapsable={false}>
      <AppText variant="caption" secondary>
        {label}
      </AppText>
      <Chips
        label={label}
        options={options}
        value={field.value}
        onChange={onChange ?? field.setValue}
      />
      <FieldMessage errorCode={field.errorCode} hint={hint} />
    </View>
  );
}
