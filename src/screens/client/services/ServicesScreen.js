import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import Tabs from '../../../components/Tabs';
import CasesTab from './CasesTab';
import CatalogueTab from './catalogue/CatalogueTab';
import DocumentsTab from './DocumentsTab';
import VisasTab from './people/VisasTab';

const TAB_COMPONENTS = {
  start: CatalogueTab,
  cases: CasesTab,
  visas: VisasTab,
  documents: DocumentsTab,
};

export default function ServicesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const activeTab = route.params?.tab ?? 'start';
  const ActiveTab = TAB_COMPONENTS[activeTab];
  const selectTab = tab => navigation.setParams({ tab });
  const tabOptions = Object.keys(TAB_COMPONENTS).map(value => ({
    value,
    label: t(`services.tabs.${value}`),
  }));
  return (
    <Screen
      title={t('services.title')}
      subheader={
        <Tabs options={tabOptions} value={activeTab} onChange={selectTab} />
      }
    >
      <ActiveTab onSelectTab={selectTab} />
    </Screen>
  );
}
