import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useCases } from '../../../hooks/useCases';
import { useCompany } from '../../../hooks/useCompanies';
import { useSheet } from '../../../hooks/useSheet';
import CompanyGate from '../../../navigation/CompanyGate';
import { getJurisdictionText } from '../../../utils/jurisdictionText';
import CaseCard from '../../common/cases/CaseCard';
import CompanyDetailsCard from './CompanyDetailsCard';
import HandOverSheet from './HandOverSheet';
import OwnerCard from './OwnerCard';

function ClientOverview({ navigation }) {
  const { t } = useTranslation();
  const company = useCompany();
  const cases = useCases();
  const handOverSheet = useSheet();
  const header = (
    <>
      <OwnerCard company={company} />
      <CompanyDetailsCard company={company} />
      <Card isList>
        <ListRow
          icon="chat-outline"
          tone="info"
          title={t('support.messageClient')}
          subtitle={t('advisor.messageHint')}
          onPress={() => navigation.navigate('Thread')}
        />
        <ListRow
          icon="chart-box-outline"
          tone="success"
          title={t('books.title')}
          subtitle={t('advisor.booksHint')}
          onPress={() => navigation.navigate('ClientBooks')}
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('invoices.title')}
          subtitle={t('advisor.invoicesHint')}
          onPress={() => navigation.navigate('ClientInvoices')}
        />
        <ListRow
          icon="account-switch-outline"
          tone="neutral"
          title={t('advisor.handOver')}
          subtitle={t('advisor.handOverHint')}
          onPress={handOverSheet.open}
        />
      </Card>
      <Section title={t('advisor.cases')} />
    </>
  );
  const empty = (
    <Card>
      <EmptyState
        isCompact
        icon="briefcase-outline"
        title={t('cases.emptyTitle')}
        message={t('advisor.noCasesMessage')}
      />
    </Card>
  );
  return (
    <Screen
      title={company.legalName}
      subtitle={getJurisdictionText(t, company)}
    >
      <PagedList
        list={cases}
        header={header}
        empty={empty}
        renderItem={serviceCase => <CaseCard serviceCase={serviceCase} />}
      />
      {handOverSheet.isOpen && (
        <HandOverSheet
          company={company}
          onDone={() => navigation.popToTop()}
          onClose={handOverSheet.close}
        />
      )}
    </Screen>
  );
}

export default function ClientOverviewScreen(props) {
  return (
    <CompanyGate>
      <ClientOverview {...props} />
    </CompanyGate>
  );
}
