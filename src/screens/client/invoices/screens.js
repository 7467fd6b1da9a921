import CreditNoteScreen from './detail/CreditNoteScreen';
import InvoiceDetailScreen from './detail/InvoiceDetailScreen';
import InvoiceEditorScreen from './editor/InvoiceEditorScreen';
import InvoicesScreen from './InvoicesScreen';

export const invoiceScreens = {
  ClientInvoices: InvoicesScreen,
  CreditNote: CreditNoteScreen,
  InvoiceEditor: InvoiceEditorScreen,
  InvoiceDetail: InvoiceDetailScreen,
};
