import { addDays } from '@marsa/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import QueryView from '../../../../components/QueryView';
import Screen from '../../../../components/Screen';
import ScrollContent from '../../../../components/ScrollContent';
import { useInvoice } from '../../../../hooks/useInvoices';
import { getCurrentDate } from '../../../../utils/currentDate';
import InvoiceForm from './InvoiceForm';

const DEFAULT_TERM_DAYS = 30;

function createEmptyDraft() {
  const issueDate = getCurrentDate();
  return {
    id: createUuid(),
    issueDate,
    dueDate: addDays(issueDate, DEFAULT_TERM_DAYS),
    lines: [],
  };
}

/** Edits the draft `invoiceId`, or a new one. */
export default function InvoiceEditorScreen({ route }) {
  const { t } = useTranslation();
  const invoiceId = route.params?.invoiceId;
  const query = useInvoice(invoiceId);
  // Kept once loaded, so that the form stays mounted whatever happens to the query.
  const [draft, setDraft] = useState(() =>
    invoiceId ? query.data : createEmptyDraft(),
  );
  if (!draft && query.data) {
    setDraft(query.data);
  }
  if (draft) {
    return <InvoiceForm draft={draft} />;
  }
  return (
    <Screen title={t('invoices.editDraft')}>
      <ScrollContent>
        <QueryView query={query} />
      </ScrollContent>
    </Screen>
  );
}
