import { isZeroAmount, negateAmount } from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import ListRow from '../../../../components/ListRow';
import Section from '../../../../components/Section';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';
import CustomerRow from '../../customers/CustomerRow';
import InvoiceLineRow from '../InvoiceLineRow';
import InvoiceTotalsCard from '../InvoiceTotalsCard';

/** Lists the non-zero amounts between the total and the balance, as `[labelKey, signedAmount]`. */
function listSettlementRows(invoice) {
  if (invoice.status === 'draft') {
    return [];
  }
  return [
    [
      invoice.voidDate ? 'invoices.voided' : 'invoices.credited',
      negateAmount(invoice.amountCredited),
    ],
    ['invoices.received', negateAmount(invoice.amountPaid)],
    ['invoices.refunded', invoice.amountRefunded],
  ].filter(([, amount]) => !isZeroAmount(amount));
}

/** What the invoice says: its recipient, lines and totals. */
export default function InvoiceContent({ invoice }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();
  const { customerId, recipient, supplyDate, reference, note } = invoice;
  const settlementRows = listSettlementRows(invoice);
  return (
    <>
      <Card isList>
        <CustomerRow
          customer={recipient}
          onPress={() => navigation.push('CustomerDetail', { customerId })}
        />
        {recipient.trn ? (
          <ValueRow label={t('company.trn')} value={recipient.trn} />
        ) : null}
        {supplyDate ? (
          <ValueRow
            label={t('invoices.supplyDate')}
            value={formatDate(supplyDate)}
          />
        ) : null}
        {reference ? (
          <ValueRow label={t('invoices.reference')} value={reference} />
        ) : null}
        {note ? <ListRow title={t('invoices.note')} subtitle={note} /> : null}
      </Card>
      <Section title={t('invoices.items')}>
        <Card isList>
          {invoice.lines.map((line, index) => (
            <InvoiceLineRow key={index} line={line} />
          ))}
        </Card>
      </Section>
      <InvoiceTotalsCard totals={invoice}>
        {settlementRows.map(([labelKey, amount]) => (
          <ValueRow
            key={labelKey}
            label={t(labelKey)}
            value={formatAmount(amount)}
          />
        ))}
        {settlementRows.length > 0 && (
          <ValueRow
            isTotal
            label={t('invoices.balance')}
            value={formatMoney(invoice.balance)}
          />
        )}
      </InvoiceTotalsCard>
    </>
  );
}
