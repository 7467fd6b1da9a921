import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '../../../../components/QueryView';
import Screen from '../../../../components/Screen';
import ScrollContent from '../../../../components/ScrollContent';
import { useInvoice } from '../../../../hooks/useInvoices';
import InvoiceDetailScreen from '../detail/InvoiceDetailScreen';
import { createDuplicateDraft, createEmptyDraft } from './createDraft';
import InvoiceForm from './InvoiceForm';

/** Edits the draft `invoiceId`, or a new draft: a copy of `sourceInvoice`, or an empty one for an optional `customer`. */
export default function InvoiceEditorScreen({ route }) {
  const { t } = useTranslation();
  const { invoiceId, sourceInvoice, customer } = route.params ?? {};
  const query = useInvoice(invoiceId);
  // Kept once loaded, so that the form stays mounted whatever happens to the query.
  const [draft, setDraft] = useState(() => {
    if (invoiceId) {
      return query.data;
    }
    return sourceInvoice
      ? createDuplicateDraft(sourceInvoice)
      : createEmptyDraft(customer);
  });
  if (!draft && query.data) {
    setDraft(query.data);
  }
  // Another device has sent it.
  if (draft?.number) {
    return <InvoiceDetailScreen route={route} />;
  }
  if (draft) {
    return (
      <InvoiceForm
        key={`${draft.version}:${draft.syncState}`}
        draft={draft}
        latestDraft={query.data}
        onReload={setDraft}
      />
    );
  }
  return (
    <Screen title={t('invoices.editDraft')}>
      <ScrollContent>
        <QueryView query={query} />
      </ScrollContent>
    </Screen>
  );
}
