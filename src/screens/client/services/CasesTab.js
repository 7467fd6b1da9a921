import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import { useCases } from '../../../hooks/useCases';
import CaseCard from '../../common/cases/CaseCard';

export default function CasesTab({ onSelectTab }) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useCases()}
      renderItem={serviceCase => <CaseCard serviceCase={serviceCase} />}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title={t('cases.emptyTitle')}
          message={t('cases.emptyMessage')}
          action={{
            label: t('cases.start'),
            onPress: () => onSelectTab('start'),
          }}
        />
      }
    />
  );
}
