import { addDays, countDaysBetween } from '@marsa/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chips from '../../../../components/Chips';
import DateField from '../../../../components/form/DateField';
import { useFormContext } from '../../../../components/form/FormContext';
import Notice from '../../../../components/Notice';
import { layout } from '../../../../styles/layout';

const TERM_DAY_OPTIONS = [0, 14, 30];

export default function DateFields() {
  const { t } = useTranslation();
  const { values, setValue, setValues } = useFormContext();
  const termDays = countDaysBetween(values.issueDate, values.dueDate);
  // A preset term follows the issue date; a due date that was picked by hand stays.
  const changeIssueDate = issueDate =>
    setValues({
      issueDate,
      dueDate: TERM_DAY_OPTIONS.includes(termDays)
        ? addDays(issueDate, termDays)
        : values.dueDate,
    });
  return (
    <>
      <View style={[layout.fieldRow, styles.dates]}>
        <DateField
          name="issueDate"
          label={t('invoices.issueDate')}
          onChange={changeIssueDate}
          style={styles.date}
        />
        <DateField
          name="dueDate"
          label={t('invoices.dueDate')}
          style={styles.date}
        />
      </View>
      <Chips
        label={t('invoices.paymentTerm')}
        options={TERM_DAY_OPTIONS.map(value => ({
          value,
          label:
            value === 0
              ? t('invoices.onReceipt')
              : t('common.dayCount', { count: value }),
        }))}
        value={termDays}
        onChange={dayCount =>
          setValue('dueDate', addDays(values.issueDate, dayCount))
        }
      />
      {termDays < 0 && (
        <Notice tone="primary" message={t('invoices.dueBeforeIssue')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexWrap: 'wrap' },
  date: { flexGrow: 1, flexBasis: 136 },
});
