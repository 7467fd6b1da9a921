import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Button from '../components/Button';
import BottomSheet from '../components/sheets/BottomSheet';
import { colors } from '../styles/colors';

// The picker runs in UTC, so a calendar date never meets the device's time zone.
const toInstant = date => (date ? new Date(`${date}T12:00:00Z`) : undefined);
const toCalendarDate = instant => instant.toISOString().slice(0, 10);

const getPickerOptions = ({ value, minDate, maxDate }) => ({
  mode: 'date',
  timeZoneName: 'UTC',
  value: toInstant(value),
  minimumDate: toInstant(minDate),
  maximumDate: toInstant(maxDate),
});

/** Opens the dialog once. The library's component reopens it, losing the selection, whenever a callback changes. */
function AndroidDatePicker(props) {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions(propsRef.current),
      onValueChange: (_event, instant) =>
        propsRef.current.onSelect(toCalendarDate(instant)),
      onDismiss: () => propsRef.current.onClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

function IosDatePicker({ title, value, minDate, maxDate, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => onSelect(selectedDate)}
        />
      }
    >
      <DateTimePicker
        {...getPickerOptions({ value: selectedDate, minDate, maxDate })}
        display="inline"
        themeVariant="light"
        locale={i18n.language}
        accentColor={colors.primaryText}
        onValueChange={(_event, instant) =>
          setSelectedDate(toCalendarDate(instant))
        }
      />
    </BottomSheet>
  );
}

export default function NativeDatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
