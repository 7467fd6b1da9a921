import { calculateLineAmounts } from '@marsa/domain/invoices';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';

export default function InvoiceLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <ListRow
      title={line.description}
      subtitle={`${line.qty} × ${formatAmount(line.unitPrice)} · ${t(`invoices.vatRates.${line.vatRate}`)}`}
      trailing={
        <AppText weight="bold">
          {formatAmount(calculateLineAmounts(line).lineNet)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
