import { isCaseOpen } from '@marsa/domain/cases';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import CorporateTaxSteps from './CorporateTaxSteps';
import { getUnsignedAmount } from './periodStatus';
import { usePeriodText } from './usePeriodText';
import VatBoxes from './VatBoxes';

/** The figures that the owner confirmed for a return case. */
export default function FilingSnapshot({ serviceCase }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatTitle, getAmountLabel } = usePeriodText();
  const navigation = useNavigation();
  const { taxPeriodId, snapshot } = serviceCase.formData;
  // A cancelled or rejected case has released its period, whose figures may since have changed.
  const holdsPeriod =
    isCaseOpen(serviceCase) || serviceCase.stage === 'completed';
  const Figures = snapshot.taxType === 'vat' ? VatBoxes : CorporateTaxSteps;
  return (
    <>
      <Card isList>
        <ListRow
          icon="check-decagram-outline"
          tone="success"
          title={formatTitle(snapshot)}
          subtitle={t('tax.confirmedByOwner', {
            label: getAmountLabel(snapshot),
            amount: formatMoney(getUnsignedAmount(snapshot.amountDue)),
          })}
          onPress={
            holdsPeriod
              ? () => navigation.navigate('TaxPeriod', { taxPeriodId })
              : undefined
          }
        />
      </Card>
      {holdsPeriod && <Figures taxPeriodId={taxPeriodId} figures={snapshot} />}
    </>
  );
}
