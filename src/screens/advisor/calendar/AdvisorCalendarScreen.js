import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Skeleton from '../../../components/Skeleton';
import { useAdvisorSlots } from '../../../hooks/useAppointments';
import { getCurrentDate } from '../../../utils/currentDate';
import CalendarCard from '../../common/appointments/CalendarCard';
import { groupSlotsByDate } from '../../common/appointments/slotTime';
import DaySchedule from './DaySchedule';

export default function AdvisorCalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAdvisorSlots();
  const [selectedDate, setSelectedDate] = useState(getCurrentDate);
  const slotsByDate = groupSlotsByDate(query.data?.items ?? []);

  function getDayState(date) {
    const slots = slotsByDate.get(date) ?? [];
    const bookedCount = slots.filter(slot => slot.status === 'booked').length;
    return {
      isSelected: date === selectedDate,
      isHighlighted: slots.length > 0,
      hasDot: bookedCount > 0,
      description:
        slots.length > 0 &&
        t('slots.daySummary', {
          bookedCount,
          openCount: slots.length - bookedCount,
        }),
    };
  }

  return (
    <Screen
      title={t('slots.calendar')}
      trailing={
        <Button
          isCompact
          icon="plus"
          label={t('slots.add')}
          onPress={() =>
            navigation.navigate('PublishSlots', { date: selectedDate })
          }
        />
      }
    >
      <ScrollContent>
        <CalendarCard getDayState={getDayState} onSelect={setSelectedDate} />
        <QueryView query={query} isCompact skeleton={<Skeleton rowCount={2} />}>
          {() => (
            <DaySchedule
              date={selectedDate}
              slots={slotsByDate.get(selectedDate) ?? []}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
