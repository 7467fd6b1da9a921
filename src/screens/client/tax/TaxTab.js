import { isPositiveAmount } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useCompany } from '../../../hooks/useCompanies';
import { useTaxPeriods } from '../../../hooks/useTax';
import NextReturn from './NextReturn';
import PeriodRow from './PeriodRow';
import { isUnsettled } from './periodStatus';
import RegistrationSection from './RegistrationSection';
import VatThresholdCard from './VatThresholdCard';

function findNextReturn(periods) {
  const needsAction = period =>
    period.status === 'filed'
      ? isUnsettled(period) && isPositiveAmount(period.outstandingAmount)
      : !period.isHistorical;
  return periods
    .filter(needsAction)
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate))[0];
}

function TaxOverview({ periods, isVatRegistered }) {
  const { t } = useTranslation();
  const nextReturn = findNextReturn(periods);
  const latestFirst = [...periods].sort((left, right) =>
    right.dueDate.localeCompare(left.dueDate),
  );
  return (
    <>
      {!isVatRegistered && <VatThresholdCard />}
      {nextReturn && <NextReturn taxPeriodId={nextReturn.id} />}
      <RegistrationSection />
      <Section title={t('tax.filingPeriods')}>
        <Card isList>
          {latestFirst.map(period => (
            <PeriodRow key={period.id} period={period} />
          ))}
        </Card>
      </Section>
    </>
  );
}

export default function TaxTab() {
  const { t } = useTranslation();
  const company = useCompany();
  const query = useTaxPeriods();
  return (
    <ScrollContent>
      {company.status === 'licensed' ? (
        <QueryView
          query={query}
          skeleton={<Skeleton blockHeight={200} rowCount={4} />}
        >
          {({ items }) => (
            <TaxOverview
              periods={items}
              isVatRegistered={company.vatRegistered}
            />
          )}
        </QueryView>
      ) : (
        <EmptyState
          icon="bank-outline"
          title={t('tax.inFormationTitle')}
          message={t('tax.inFormationMessage')}
        />
      )}
    </ScrollContent>
  );
}
