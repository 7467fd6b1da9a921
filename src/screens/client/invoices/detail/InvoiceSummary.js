import {
  isNegativeAmount,
  isPositiveAmount,
  negateAmount,
} from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import SummaryCard from '../../../../components/SummaryCard';
import { useFormat } from '../../../../hooks/useFormat';
import { colors } from '../../../../styles/colors';
import InvoiceStatusBadge from '../InvoiceStatusBadge';

/** Leads with what someone still owes, and with the total when nobody does. */
function getHeadline({ status, balance, total }) {
  if (status !== 'draft' && isPositiveAmount(balance)) {
    return { labelKey: 'invoices.balanceDue', amount: balance };
  }
  if (status !== 'draft' && isNegativeAmount(balance)) {
    return {
      labelKey: 'invoices.customerCredit',
      amount: negateAmount(balance),
    };
  }
  return { labelKey: 'invoices.invoiceTotal', amount: total };
}

export default function InvoiceSummary({ invoice }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { labelKey, amount } = getHeadline(invoice);
  return (
    <SummaryCard
      label={t(labelKey)}
      amount={amount}
      badge={<InvoiceStatusBadge invoice={invoice} />}
    >
      <AppText variant="caption" color={colors.inverseTextSecondary}>
        {t('invoices.dates', {
          issueDate: formatShortDate(invoice.issueDate),
          dueDate: formatShortDate(invoice.dueDate),
        })}
      </AppText>
    </SummaryCard>
  );
}
