import { countDaysBetween } from '@marsa/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import WrappingRow from '../../../components/WrappingRow';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../hooks/useSession';
import { layout } from '../../../styles/layout';
import { getCurrentDate } from '../../../utils/currentDate';
import InvoiceStatusBadge from './InvoiceStatusBadge';

function getProgressText(t, format, invoice) {
  switch (invoice.status) {
    case 'sent':
      return t('invoices.dueOn', {
        date: format.formatShortDate(invoice.dueDate),
      });
    case 'partially_paid':
      return t('invoices.amountLeft', {
        amount: format.formatAmount(invoice.balance),
      });
    case 'overdue':
      return t('invoices.daysLate', {
        count: countDaysBetween(invoice.dueDate, getCurrentDate()),
      });
    case 'paid':
      return invoice.lastPaymentDate
        ? t('invoices.paidOn', {
            date: format.formatShortDate(invoice.lastPaymentDate),
          })
        : format.formatShortDate(invoice.issueDate);
    default:
      return invoice.syncState
        ? t('invoices.savedOnPhone')
        : format.formatShortDate(invoice.issueDate);
  }
}

function InvoiceCard({ invoice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isDraft = invoice.status === 'draft';
  const screenName =
    useIsOwner() && isDraft ? 'InvoiceEditor' : 'InvoiceDetail';
  return (
    <Card
      onPress={() => navigation.push(screenName, { invoiceId: invoice.id })}
      style={styles.card}
    >
      <WrappingRow
        trailing={
          <AppText weight="bold">{format.formatMoney(invoice.total)}</AppText>
        }
      >
        <AppText weight="bold" numberOfLines={2}>
          {invoice.customerName}
        </AppText>
      </WrappingRow>
      <View style={layout.row}>
        <AppText variant="caption" secondary style={layout.fill}>
          {invoice.number ?? t('invoices.statuses.draft')} ·{' '}
          {getProgressText(t, format, invoice)}
        </AppText>
        <InvoiceStatusBadge invoice={invoice} />
      </View>
    </Card>
  );
}

export default memo(InvoiceCard);

const styles = StyleSheet.create({
  card: { gap: 6 },
});
