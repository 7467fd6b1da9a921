import { useFormat } from '../../hooks/useFormat';
import { useSheet } from '../../hooks/useSheet';
import { usePlatform } from '../../platform/PlatformContext';
import { getCurrentDate } from '../../utils/currentDate';
import { useField } from './FormContext';
import PickerFrame from './PickerFrame';

/** `onChange` replaces the default write, for a date that also changes other fields. */
export default function DateField({
  name,
  label,
  minDate,
  maxDate,
  onChange,
  ...frameProps
}) {
  const { DatePicker } = usePlatform();
  const { formatDate } = useFormat();
  const field = useField(name);
  const picker = useSheet();
  function selectDate(date) {
    picker.close();
    (onChange ?? field.setValue)(date);
  }
  return (
    <>
      <PickerFrame
        icon={field.value ? undefined : 'calendar-blank-outline'}
        {...frameProps}
        field={field}
        label={label}
        text={field.value && formatDate(field.value)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={label}
          value={field.value || getCurrentDate()}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectDate}
          onClose={picker.close}
        />
      )}
    </>
  );
}
