import { useTranslation } from 'react-i18next';
import QueryView from '../../../../components/QueryView';
import Screen from '../../../../components/Screen';
import ScrollContent from '../../../../components/ScrollContent';
import { useInvoice } from '../../../../hooks/useInvoices';
import CreditNoteForm from './CreditNoteForm';

export default function CreditNoteScreen({ route }) {
  const { t } = useTranslation();
  const query = useInvoice(route.params.invoiceId);
  if (query.data) {
    return <CreditNoteForm invoice={query.data} />;
  }
  return (
    <Screen title={t('invoices.creditNote.title')}>
      <ScrollContent>
        <QueryView query={query} />
      </ScrollContent>
    </Screen>
  );
}
