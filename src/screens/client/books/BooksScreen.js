import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import Tabs from '../../../components/Tabs';
import { useCompany } from '../../../hooks/useCompanies';
import { useIsOwner } from '../../../hooks/useSession';
import TaxTab from '../tax/TaxTab';
import ExportButton from './ExportButton';
import LedgerTab from './ledger/LedgerTab';
import { useLedgerFilter } from './ledger/useLedgerFilter';
import ReportsTab from './reports/ReportsTab';
import { useReportSelection } from './reports/useReportSelection';

const TAB_COMPONENTS = {
  transactions: LedgerTab,
  reports: ReportsTab,
  tax: TaxTab,
};

/** The owner's Books tab, and the advisor's read-only route ClientBooks. */
export default function BooksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const company = useCompany();
  // Held here, so that they outlast a change of tab and the export follows them.
  const ledgerFilter = useLedgerFilter();
  const reportSelection = useReportSelection();
  const activeTab = route.params?.tab ?? 'transactions';
  const ActiveTab = TAB_COMPONENTS[activeTab];
  const tabOptions = Object.keys(TAB_COMPONENTS).map(value => ({
    value,
    label: t(`books.tabs.${value}`),
  }));
  const csvExport = {
    transactions: { name: 'transactions', query: ledgerFilter.query },
    reports: reportSelection.csvExport,
  }[activeTab];
  return (
    <Screen
      title={t('books.title')}
      subtitle={isOwner ? undefined : company.legalName}
      trailing={csvExport && <ExportButton {...csvExport} />}
      subheader={
        <Tabs
          options={tabOptions}
          value={activeTab}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
    >
      <ActiveTab
        ledgerFilter={ledgerFilter}
        reportSelection={reportSelection}
      />
    </Screen>
  );
}
