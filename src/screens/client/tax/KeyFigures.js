import { negateAmount } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import ValueRow from '../../../components/ValueRow';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { getUnsignedAmount } from './periodStatus';
import { usePeriodText } from './usePeriodText';

function listRows(t, { boxes, corporateTax }) {
  return boxes
    ? [
        [t('tax.boxes.8'), boxes[8].net],
        [t('tax.boxes.11'), boxes[11].net],
        [t('tax.vatOnSales'), boxes[12].vat],
        [t('tax.vatOnExpenses'), negateAmount(boxes[13].vat)],
      ]
    : ['revenue', 'profit', 'taxableIncome'].map(step => [
        t(`tax.steps.${step}`),
        corporateTax[step],
      ]);
}

export default function KeyFigures({ figures, previousAmount }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormat();
  const { getAmountLabel } = usePeriodText();
  return (
    <Card isList style={styles.card}>
      {listRows(t, figures).map(([label, amount]) => (
        <ValueRow key={label} label={label} value={formatAmount(amount)} />
      ))}
      <ValueRow
        isTotal
        label={getAmountLabel(figures)}
        value={formatMoney(getUnsignedAmount(figures.amountDue))}
      />
      {previousAmount && (
        <ValueRow
          label={t('tax.previouslyConfirmed')}
          value={formatAmount(previousAmount)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.track },
});
