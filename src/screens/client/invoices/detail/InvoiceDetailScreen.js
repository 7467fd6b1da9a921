import { useTranslation } from 'react-i18next';
import QueryView from '../../../../components/QueryView';
import Screen from '../../../../components/Screen';
import ScrollContent from '../../../../components/ScrollContent';
import Skeleton from '../../../../components/Skeleton';
import { useInvoice } from '../../../../hooks/useInvoices';
import InvoiceDetail from './InvoiceDetail';
import InvoiceContent from './InvoiceContent';
import InvoiceSummary from './InvoiceSummary';

/** `isPreview` shows a draft without actions, in place of the PDF that needs the network. */
export default function InvoiceDetailScreen({ route }) {
  const { t } = useTranslation();
  const { invoiceId, isPreview } = route.params;
  const query = useInvoice(invoiceId);
  if (query.data && !isPreview) {
    return <InvoiceDetail invoice={query.data} />;
  }
  return (
    <Screen title={t(isPreview ? 'invoices.preview' : 'invoices.invoice')}>
      <ScrollContent>
        <QueryView
          query={query}
          skeleton={<Skeleton blockHeight={120} rowCount={3} />}
        >
          {invoice => (
            <>
              <InvoiceSummary invoice={invoice} />
              <InvoiceContent invoice={invoice} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
