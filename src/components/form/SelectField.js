import { useSheet } from '../../hooks/useSheet';
import SelectSheet from '../sheets/SelectSheet';
import { useField } from './FormContext';
import PickerFrame from './PickerFrame';

/** `onChange` replaces the default write, for a choice that also changes other fields. */
export default function SelectField({
  name,
  label,
  options,
  filters,
  onChange,
  ...frameProps
}) {
  const field = useField(name);
  const sheet = useSheet();
  function selectValue(value) {
    (onChange ?? field.setValue)(value);
    sheet.close();
  }
  return (
    <>
      <PickerFrame
        {...frameProps}
        field={field}
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        icon="chevron-down"
        onPress={sheet.open}
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        title={label}
        options={options}
        filters={filters}
        selectedValues={[field.value]}
        onSelect={selectValue}
        onClose={sheet.close}
      />
    </>
  );
}
