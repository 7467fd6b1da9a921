import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Button from '../components/Button';
import BottomSheet from '../components/sheets/BottomSheet';
import { colors } from '../styles/colors';

// The picker runs in UTC, so a calendar date never meets the device's time zone.
const toInstant = date => (date ? new Date(`${date}T12:00:00Z`) : undefined);
const toCalendarDate = instant => instant.toISOString().slice(0, 10);

export default function NativeDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  const pickerProps = {
    mode: 'date',
    timeZoneName: 'UTC',
    value: toInstant(selectedDate),
    minimumDate: toInstant(minDate),
    maximumDate: toInstant(maxDate),
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, instant) => onSelect(toCalendarDate(instant))}
        onDismiss={onClose}
      />
    );
  }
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
        {...pickerProps}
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
