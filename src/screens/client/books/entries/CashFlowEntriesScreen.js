import { buildCashFlowTable } from '@marsa/domain/reportTables';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../components/EmptyState';
import Screen from '../../../../components/Screen';
import SummaryCard from '../../../../components/SummaryCard';
import { useCashFlow } from '../../../../hooks/useReports';
import { useTransactions } from '../../../../hooks/useTransactions';
import TransactionList from '../ledger/TransactionList';
import { usePeriodText } from '../periods/usePeriodText';

function findRow(report, rowName) {
  return buildCashFlowTable(report)
    .flatMap(section => section.rows)
    .find(row => row.name === rowName);
}

/** The transactions behind the cash flow row `rowName`. */
export default function CashFlowEntriesScreen({ route }) {
  const { t } = useTranslation();
  const getPeriodText = usePeriodText();
  const { rowName, period, filter } = route.params;
  const report = useCashFlow(period).data;
  const transactions = useTransactions({ ...period, ...filter });
  return (
    <Screen title={t(`reports.rows.${rowName}`)}>
      <TransactionList
        list={transactions}
        header={
          report && (
            <SummaryCard
              label={getPeriodText(period)}
              amount={findRow(report, rowName).amount}
            />
          )
        }
        empty={
          <EmptyState
            icon="text-box-search-outline"
            tone="neutral"
            title={t('books.noEntriesTitle')}
            message={t('books.noEntriesMessage')}
          />
        }
      />
    </Screen>
  );
}
