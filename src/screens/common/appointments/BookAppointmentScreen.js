import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useAction } from '../../../hooks/useAction';
import {
  useBookAppointment,
  useOpenSlots,
} from '../../../hooks/useAppointments';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';
import { joinDetails } from '../../../utils/text';
import { showToast } from '../../../utils/toast';
import CalendarCard from './CalendarCard';
import SlotGrid from './SlotGrid';
import { groupSlotsByDate, useSlotTime } from './slotTime';

function SlotPicker({ slots, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [chosenDate, setChosenDate] = useState();
  const slotsByDate = groupSlotsByDate(slots);
  const [firstDate] = slotsByDate.keys();
  const selectedDate = slotsByDate.has(chosenDate) ? chosenDate : firstDate;
  return (
    <>
      <CalendarCard
        initialDate={firstDate}
        getDayState={date => ({
          isSelected: date === selectedDate,
          isHighlighted: slotsByDate.has(date),
          isDisabled: !slotsByDate.has(date),
          description:
            slotsByDate.has(date) &&
            t('appointments.freeSlotCount', {
              count: slotsByDate.get(date).length,
            }),
        })}
        onSelect={date => {
          setChosenDate(date);
          onSelect(undefined);
        }}
      />
      <Section title={formatDate(selectedDate, 'dddd D MMMM')}>
        <SlotGrid
          slots={slotsByDate.get(selectedDate)}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      </Section>
    </>
  );
}

/** Route parameters: `caseId` and `isRescheduling`. */
export default function BookAppointmentScreen({ navigation, route }) {
  const { caseId, isRescheduling } = route.params;
  const { t } = useTranslation();
  const { getUaeText, getDeviceText } = useSlotTime();
  const openSlots = useOpenSlots(caseId);
  const bookAppointment = useBookAppointment();
  const [slotId, setSlotId] = useState();
  // The mutation refetches the slots, so one that another client took deselects itself.
  const slot = openSlots.data?.items.find(({ id }) => id === slotId);
  const booking = useAction(async () => {
    await bookAppointment.mutateAsync({ caseId, slotId });
    showToast(t('appointments.confirmed'));
    navigation.goBack();
  });

  const footer = (openSlots.data?.items.length > 0 || booking.error) && (
    <>
      <ErrorNotice
        error={slotId === bookAppointment.variables?.slotId && booking.error}
      />
      {slot && (
        <AppText variant="caption" weight="bold" style={layout.centeredText}>
          {joinDetails(t, [
            getUaeText(slot.startsAt),
            getDeviceText(slot.startsAt),
          ])}
        </AppText>
      )}
      <Button
        label={t(slot ? 'appointments.confirm' : 'appointments.pickTime')}
        isDisabled={!slot}
        isLoading={booking.isRunning}
        onPress={booking.run}
      />
    </>
  );
  return (
    <Screen
      title={t(
        isRescheduling ? 'appointments.reschedule' : 'appointments.book',
      )}
      footer={footer}
    >
      <ScrollContent>
        <QueryView
          query={openSlots}
          skeleton={<Skeleton blockHeight={300} rowCount={1} />}
        >
          {({ items }) =>
            items.length > 0 ? (
              <SlotPicker
                slots={items}
                selectedId={slotId}
                onSelect={setSlotId}
              />
            ) : (
              <EmptyState
                icon="calendar-blank-outline"
                title={t('appointments.noSlotsTitle')}
                message={t('appointments.noSlotsMessage')}
                action={{
                  label: t('support.messageAdvisor'),
                  onPress: () =>
                    navigation.replace('Thread', { threadId: caseId }),
                }}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
