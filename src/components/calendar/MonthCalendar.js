import { Calendar } from 'react-native-calendars';
import { getCurrentDate } from '../../utils/currentDate';
import CalendarDay from './CalendarDay';
import { CalendarContext } from './CalendarContext';
import CalendarHeader from './CalendarHeader';

const MONDAY = 1;
const THEME = { weekVerticalMargin: 0 };

/**
 * A month of calendar dates from `minDate` to `maxDate`. `getDayState(date)` returns
 * `{ isSelected?, isDisabled?, isHighlighted?, hasDot?, description? }`; `description` is read out.
 */
export default function MonthCalendar({
  initialDate = getCurrentDate(),
  ...context
}) {
  return (
    <CalendarContext value={context}>
      <Calendar
        current={initialDate}
        firstDay={MONDAY}
        hideExtraDays
        theme={THEME}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
      />
    </CalendarContext>
  );
}
