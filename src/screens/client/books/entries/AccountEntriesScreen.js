import { useTranslation } from 'react-i18next';
import Screen from '../../../../components/Screen';
import SummaryCard from '../../../../components/SummaryCard';
import { useFormat } from '../../../../hooks/useFormat';
import { useAccountEntries } from '../../../../hooks/useReports';
import { usePeriodText } from '../periods/usePeriodText';
import EntryList from './EntryList';

/** The entries behind a row of a report. Without `startDate` they add up to the balance on `endDate`. */
export default function AccountEntriesScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getPeriodText = usePeriodText();
  const { account, side, startDate, endDate } = route.params;
  const entries = useAccountEntries({ account, side, startDate, endDate });
  const total = entries.data?.pages[0].total;
  const label = startDate
    ? getPeriodText({ startDate, endDate })
    : t('reports.asOf', { date: formatDate(endDate) });
  return (
    <Screen title={t(`reports.rows.${account}`)}>
      <EntryList
        list={entries}
        header={total && <SummaryCard label={label} amount={total} />}
      />
    </Screen>
  );
}
