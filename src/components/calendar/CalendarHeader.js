import { addDays, getMonthEnd } from '@marsa/domain/dates';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import AppText from '../AppText';
import IconButton from '../IconButton';
import { CalendarContext } from './CalendarContext';

const ANY_MONDAY = '2024-01-01';
const WEEK_DATES = Array.from({ length: 7 }, (_date, index) =>
  addDays(ANY_MONDAY, index),
);

function MonthButton({ isDisabled, ...props }) {
  return (
    <IconButton
      {...props}
      disabled={isDisabled}
      color={isDisabled ? colors.border : colors.text}
    />
  );
}

/** `month` and `addMonth` come from react-native-calendars. */
export default function CalendarHeader({ month, addMonth }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { minDate, maxDate } = useContext(CalendarContext);
  const monthStart = `${month.toString('yyyy-MM')}-01`;
  return (
    <View>
      <View style={layout.row}>
        <MonthButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => addMonth(-1)}
        />
        <AppText
          role="heading"
          variant="subheading"
          weight="black"
          style={[layout.fill, layout.centeredText]}
        >
          {formatDate(monthStart, 'MMMM YYYY')}
        </AppText>
        <MonthButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          isDisabled={getMonthEnd(monthStart) >= maxDate}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEK_DATES.map(date => (
          <AppText
            key={date}
            variant="small"
            secondary
            maxFontSizeMultiplier={1}
            style={[layout.fill, layout.centeredText]}
          >
            {formatDate(date, 'ddd')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
});
