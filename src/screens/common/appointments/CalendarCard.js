import { BOOKING_HORIZON_DAYS } from '@marsa/domain/appointments';
import { addDays } from '@marsa/domain/dates';
import { StyleSheet } from 'react-native';
import MonthCalendar from '../../../components/calendar/MonthCalendar';
import Card from '../../../components/Card';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { getCurrentDate } from '../../../utils/currentDate';

/** A calendar of the dates on which a slot can exist. */
export default function CalendarCard({ isOutlined, ...calendarProps }) {
  const currentDate = getCurrentDate();
  return (
    <Card style={[styles.card, isOutlined && styles.outlined]}>
      <MonthCalendar
        minDate={currentDate}
        maxDate={addDays(currentDate, BOOKING_HORIZON_DAYS)}
        {...calendarProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 1, borderColor: colors.track },
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
