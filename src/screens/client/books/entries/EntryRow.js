import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import ListRow from '../../../../components/ListRow';
import { useFormat } from '../../../../hooks/useFormat';
import { getCategoryIcon, getCategoryTitle } from '../categories';

/** One journal line behind a figure. It opens its invoice or, unless that was deleted, its transaction. */
export default function EntryRow({ entry }) {
  const { t } = useTranslation();
  const { formatAmount, formatShortDate } = useFormat();
  const navigation = useNavigation();
  const { invoiceId, transactionId } = entry;
  const title = invoiceId
    ? t(`books.entrySources.${entry.source}`, { number: entry.invoiceNumber })
    : (entry.description ?? getCategoryTitle(t, entry));
  const details = [
    formatShortDate(entry.date),
    entry.isReversal && t('books.reversal'),
    entry.account === 'vat' && t('common.vat'),
    entry.netAmount &&
      t('tax.netAmount', { amount: formatAmount(entry.netAmount) }),
    entry.counterparty,
  ];

  function openSource() {
    if (invoiceId) {
      navigation.push('InvoiceDetail', { invoiceId });
    } else {
      navigation.push('TransactionEditor', { transactionId });
    }
  }

  return (
    <ListRow
      icon={invoiceId ? 'receipt-text-outline' : getCategoryIcon(entry)}
      tone="neutral"
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<AppText weight="bold">{formatAmount(entry.amount)}</AppText>}
      onPress={invoiceId || transactionId ? openSource : undefined}
    />
  );
}
