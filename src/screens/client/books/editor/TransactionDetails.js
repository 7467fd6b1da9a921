import { isPositiveAmount } from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import SummaryCard from '../../../../components/SummaryCard';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';
import { getCategoryTitle } from '../categories';
import { getSourceRoute } from '../sourceRoute';
import ReceiptRow from './ReceiptRow';

export default function TransactionDetails({ transaction }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();
  const { direction, vatAmount, taxTreatment, receipt } = transaction;
  const sourceRoute = getSourceRoute(transaction);
  const rows = [
    [t('common.date'), formatDate(transaction.date)],
    [t('books.category'), getCategoryTitle(t, transaction)],
    [
      t('books.vatAmount'),
      isPositiveAmount(vatAmount) && formatMoney(vatAmount),
    ],
    [
      t('books.taxTreatment'),
      taxTreatment && t(`books.treatments.${taxTreatment}.title`),
    ],
    [t('common.description'), transaction.description],
    [t(`books.counterpartyTitles.${direction}`), transaction.counterparty],
    [t('books.receipt'), !sourceRoute && !receipt && t('books.noReceipt')],
  ].filter(([, value]) => value);
  return (
    <>
      <SummaryCard
        label={t(`books.directions.${direction}`)}
        amount={transaction.amount}
      />
      <Card isList>
        {rows.map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
        {receipt && (
          <ReceiptRow transactionId={transaction.id} receipt={receipt} />
        )}
      </Card>
      {sourceRoute && (
        <Button
          variant="secondary"
          label={t(
            transaction.invoiceId ? 'books.openInvoice' : 'books.openTaxPeriod',
          )}
          onPress={() => navigation.push(sourceRoute.name, sourceRoute.params)}
        />
      )}
    </>
  );
}
