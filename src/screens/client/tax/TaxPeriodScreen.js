import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Skeleton from '../../../components/Skeleton';
import { useFormat } from '../../../hooks/useFormat';
import { useTaxSummary } from '../../../hooks/useTax';
import CorporateTaxInputsCard from './CorporateTaxInputsCard';
import CorporateTaxSteps from './CorporateTaxSteps';
import FiledElsewhereButton from './FiledElsewhereButton';
import FilingRecord from './FilingRecord';
import LateEntriesNotice from './LateEntriesNotice';
import ReturnCard from './ReturnCard';
import ReturnExportButton from './ReturnExportButton';
import VatBoxes from './VatBoxes';
import WarningsSection from './WarningsSection';

/** Route parameter: `taxPeriodId`. */
export default function TaxPeriodScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { taxPeriodId } = route.params;
  const query = useTaxSummary(taxPeriodId);
  const headerProps = query.data && {
    title: t(`services.types.${query.data.taxType}_return.title`),
    subtitle: `${formatDate(query.data.start)} – ${formatDate(query.data.end)}`,
    trailing: <ReturnExportButton period={query.data} />,
  };
  return (
    <Screen title={t('tax.period')} {...headerProps}>
      <ScrollContent>
        <QueryView
          query={query}
          skeleton={<Skeleton blockHeight={200} rowCount={5} />}
        >
          {summary => (
            <>
              <ReturnCard summary={summary} />
              <LateEntriesNotice summary={summary} />
              <FilingRecord summary={summary} />
              <WarningsSection summary={summary} />
              {summary.taxType === 'vat' ? (
                <VatBoxes taxPeriodId={taxPeriodId} figures={summary} />
              ) : (
                <>
                  <CorporateTaxSteps
                    taxPeriodId={taxPeriodId}
                    figures={summary}
                  />
                  <CorporateTaxInputsCard summary={summary} />
                </>
              )}
              <FiledElsewhereButton summary={summary} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
