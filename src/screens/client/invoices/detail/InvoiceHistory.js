import { getReversalErrorCode } from '@marsa/domain/invoiceActions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getCreditNoteFile } from '../../../../api/invoices';
import Card from '../../../../components/Card';
import QueryView from '../../../../components/QueryView';
import Section from '../../../../components/Section';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import Skeleton from '../../../../components/Skeleton';
import { useFormat } from '../../../../hooks/useFormat';
import {
  useInvoiceHistory,
  useReversePayment,
} from '../../../../hooks/useInvoices';
import { useCompanyId, useIsOwner } from '../../../../hooks/useSession';
import { useSheet } from '../../../../hooks/useSheet';
import { showToast } from '../../../../utils/toast';
import InvoiceEventRow from './InvoiceEventRow';

function ReversalSheet({ invoice, payment, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const reversePayment = useReversePayment();
  async function confirmReversal() {
    await reversePayment.mutateAsync({
      invoiceId: invoice.id,
      paymentId: payment.id,
    });
    showToast(t('invoices.reversal.done'));
  }
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      icon="undo"
      title={t('invoices.reversal.title')}
      message={t('invoices.reversal.message', {
        amount: formatMoney(payment.amount),
        date: formatDate(payment.date),
      })}
      confirmLabel={t('invoices.reversal.action')}
      onConfirm={confirmReversal}
      onClose={onClose}
    />
  );
}

export default function InvoiceHistory({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const companyId = useCompanyId();
  const isOwner = useIsOwner();
  const reversalSheet = useSheet();

  /** Returns `{ label, onPress }`, or undefined for an event without an action. */
  function getEventAction(event) {
    if (event.type === 'credit_note') {
      const file = getCreditNoteFile(
        companyId,
        invoice.id,
        event.id,
        event.reference,
      );
      return {
        label: t('invoices.actions.view_pdf'),
        onPress: () => navigation.push('FilePreview', file),
      };
    }
    if (
      isOwner &&
      event.type === 'payment' &&
      !event.isReversed &&
      !getReversalErrorCode(invoice, event)
    ) {
      return {
        label: t('invoices.reversal.action'),
        onPress: () => reversalSheet.open(event),
      };
    }
    return undefined;
  }

  return (
    <Section title={t('invoices.history')}>
      <QueryView
        isCompact
        query={useInvoiceHistory(invoice.id)}
        skeleton={<Skeleton rowCount={1} />}
      >
        {({ items }) => (
          <Card isList>
            {items.map(event => (
              <InvoiceEventRow
                key={event.id}
                event={event}
                action={getEventAction(event)}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {reversalSheet.isOpen && (
        <ReversalSheet
          invoice={invoice}
          payment={reversalSheet.value}
          onClose={reversalSheet.close}
        />
      )}
    </Section>
  );
}
