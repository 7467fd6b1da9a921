import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Section from '../../../components/Section';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {
  useWithdrawDaySlots,
  useWithdrawSlot,
} from '../../../hooks/useAppointments';
import { useFormat } from '../../../hooks/useFormat';
import { useSheet } from '../../../hooks/useSheet';
import { showToast } from '../../../utils/toast';
import { useSlotTime } from '../../common/appointments/slotTime';
import SlotRow from './SlotRow';

export default function DaySchedule({ date, slots }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getUaeText } = useSlotTime();
  const withdrawSlot = useWithdrawSlot();
  const withdrawDaySlots = useWithdrawDaySlots();
  // Its value is one slot, or undefined for all open slots of the day.
  const withdrawSheet = useSheet();
  const targetSlot = withdrawSheet.value;
  const openCount = slots.filter(slot => slot.status === 'open').length;

  async function withdraw() {
    await (targetSlot
      ? withdrawSlot.mutateAsync(targetSlot.id)
      : withdrawDaySlots.mutateAsync(date));
    showToast(t('slots.withdrawn'));
  }

  return (
    <Section
      title={formatDate(date, 'dddd D MMMM')}
      action={
        openCount > 1 && {
          label: t('slots.withdrawAll'),
          onPress: withdrawSheet.open,
        }
      }
    >
      {slots.length > 0 ? (
        <Card isList>
          {slots.map(slot => (
            <SlotRow
              key={slot.id}
              slot={slot}
              onWithdraw={() => withdrawSheet.open(slot)}
            />
          ))}
        </Card>
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon="calendar-blank-outline"
            title={t('slots.emptyTitle')}
            message={t('slots.emptyMessage')}
          />
        </Card>
      )}
      <ConfirmSheet
        isOpen={withdrawSheet.isOpen}
        isDestructive
        icon="calendar-remove-outline"
        title={t(targetSlot ? 'slots.withdrawTitle' : 'slots.withdrawAllTitle')}
        message={
          targetSlot
            ? getUaeText(targetSlot.startsAt)
            : t('slots.withdrawAllMessage')
        }
        confirmLabel={t('slots.withdraw')}
        onConfirm={withdraw}
        onClose={withdrawSheet.close}
      />
    </Section>
  );
}
