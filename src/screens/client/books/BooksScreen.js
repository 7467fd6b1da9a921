import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import Tabs from '../../../components/Tabs';
import LedgerTab from './LedgerTab';
import ReportsTab from './reports/ReportsTab';

const TAB_COMPONENTS = { transactions: LedgerTab, reports: ReportsTab };

export default function BooksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const activeTab = route.params?.tab ?? 'transactions';
  const ActiveTab = TAB_COMPONENTS[activeTab];
  const tabOptions = Object.keys(TAB_COMPONENTS).map(value => ({
    value,
    label: t(`books.tabs.${value}`),
  }));
  return (
    <Screen
      title={t('books.title')}
      subheader={
        <Tabs
          options={tabOptions}
          value={activeTab}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
    >
      <ActiveTab />
    </Screen>
  );
}
