import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ValueRow from '../../../components/ValueRow';
import { useFormat } from '../../../hooks/useFormat';

/** `children` are further rows below the total. */
export default function InvoiceTotalsCard({ totals, totalLabel, children }) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormat();
  return (
    <Card isList>
      <ValueRow
        label={t('invoices.subtotal')}
        value={formatAmount(totals.subtotal)}
      />
      <ValueRow label={t('common.vat')} value={formatAmount(totals.vatTotal)} />
      <ValueRow
        isTotal
        label={totalLabel ?? t('invoices.total')}
        value={formatMoney(totals.total)}
      />
      {children}
    </Card>
  );
}
