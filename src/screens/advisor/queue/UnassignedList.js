import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import { useAction } from '../../../hooks/useAction';
import {
  useClaimCompany,
  useOpenClientScreen,
  useUnassignedCompanies,
} from '../../../hooks/useAdvisor';
import { useFormat } from '../../../hooks/useFormat';
import { getErrorText } from '../../../utils/errorText';
import { getJurisdictionText } from '../../../utils/jurisdictionText';
import { showErrorToast, showToast } from '../../../utils/toast';

function UnassignedCard({ company }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormat();
  const claimCompany = useClaimCompany();
  const openClientScreen = useOpenClientScreen();
  const claim = useAction(
    async () => {
      await claimCompany.mutateAsync(company.id);
      showToast(t('advisor.claimed', { name: company.legalName }));
      openClientScreen(company.id, 'ClientOverview');
    },
    { onError: error => showErrorToast(getErrorText(t, error)) },
  );
  const caseTitles = company.openCaseTypes.map(type =>
    t(`services.types.${type}.title`),
  );
  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={company.legalName} tone="primary" />}
        title={company.legalName}
        subtitle={getJurisdictionText(t, company)}
      />
      <ListRow
        title={caseTitles.join(' · ') || t('advisor.noOpenCases')}
        subtitle={t('advisor.waitingSince', {
          date: formatTimestampDate(company.createdAt),
        })}
        trailing={
          <Button
            isCompact
            label={t('advisor.claim')}
            aria-label={`${t('advisor.claim')}: ${company.legalName}`}
            isLoading={claim.isRunning}
            onPress={claim.run}
          />
        }
      />
    </Card>
  );
}

export default function UnassignedList() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useUnassignedCompanies()}
      renderItem={company => <UnassignedCard company={company} />}
      empty={
        <EmptyState
          icon="account-check-outline"
          title={t('advisor.queues.unassigned.emptyTitle')}
          message={t('advisor.queues.unassigned.emptyMessage')}
        />
      }
    />
  );
}
