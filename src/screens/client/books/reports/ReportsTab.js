import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Chips from '../../../../components/Chips';
import ScrollContent from '../../../../components/ScrollContent';
import { useSheet } from '../../../../hooks/useSheet';
import { spacing } from '../../../../styles/spacing';
import PeriodSheet from '../periods/PeriodSheet';
import BalanceSheetReport from './BalanceSheetReport';
import CashFlowReport from './CashFlowReport';
import InvoiceAgingReport from './InvoiceAgingReport';
import PeriodButton from './PeriodButton';
import ProfitAndLossReport from './ProfitAndLossReport';

const REPORT_COMPONENTS = {
  profitAndLoss: ProfitAndLossReport,
  balanceSheet: BalanceSheetReport,
  cashFlow: CashFlowReport,
  unpaidInvoices: InvoiceAgingReport,
};

export default function ReportsTab({ reportSelection }) {
  const { t } = useTranslation();
  const periodSheet = useSheet();
  const { reportName, setReportName, periodSelection } = reportSelection;
  const { period } = periodSelection;
  const Report = REPORT_COMPONENTS[reportName];
  return (
    <ScrollContent>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chips}
        contentContainerStyle={styles.chipsContent}
      >
        <Chips
          label={t('books.tabs.reports')}
          options={Object.keys(REPORT_COMPONENTS).map(value => ({
            value,
            label: t(`reports.${value}`),
          }))}
          value={reportName}
          onChange={setReportName}
        />
      </ScrollView>
      <Report
        period={period}
        periodButton={
          <PeriodButton period={period} onPress={periodSheet.open} />
        }
      />
      <PeriodSheet sheet={periodSheet} selection={periodSelection} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  chipsContent: { paddingHorizontal: spacing.lg },
});
