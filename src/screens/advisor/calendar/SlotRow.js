import { addMinutes } from '@marsa/domain/appointments';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import { useOpenClientScreen } from '../../../hooks/useAdvisor';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { joinDetails } from '../../../utils/text';
import { SERVICE_ICONS } from '../../client/services/serviceIcons';
import { useSlotTime } from '../../common/appointments/slotTime';

export default function SlotRow({ slot, onWithdraw }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { getDeviceText } = useSlotTime();
  const openClientScreen = useOpenClientScreen();
  const title = t('slots.timeRange', {
    start: formatTime(slot.startsAt),
    end: formatTime(addMinutes(slot.startsAt, slot.durationMin)),
  });
  const describeSlot = (...details) =>
    joinDetails(t, [...details, getDeviceText(slot.startsAt)]);
  if (slot.status === 'booked') {
    return (
      <ListRow
        {...SERVICE_ICONS[slot.caseType]}
        title={title}
        subtitle={describeSlot(
          slot.companyName,
          t(`services.types.${slot.caseType}.title`),
        )}
        onPress={() =>
          openClientScreen(slot.companyId, 'CaseDetail', {
            caseId: slot.caseId,
          })
        }
      />
    );
  }
  return (
    <ListRow
      icon="clock-outline"
      tone="neutral"
      title={title}
      subtitle={describeSlot(t('slots.free'))}
      trailing={
        <IconButton
          icon="close"
          color={colors.textSecondary}
          label={`${t('slots.withdraw')}: ${title}`}
          onPress={onWithdraw}
        />
      }
    />
  );
}
