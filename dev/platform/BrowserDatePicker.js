import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../src/components/Button';
import BottomSheet from '../../src/components/sheets/BottomSheet';

export default function BrowserDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <BottomSheet
      isOpen
      title={title}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!date}
          onPress={() => onSelect(date)}
        />
      }
      onClose={onClose}
    >
      <input
        type="date"
        aria-label={title}
        value={date}
        min={minDate}
        max={maxDate}
        onChange={event => setDate(event.target.value)}
      />
    </BottomSheet>
  );
}
