import InvoiceEditorScreen from './editor/InvoiceEditorScreen';
import InvoiceDetailScreen from './InvoiceDetailScreen';

export const invoiceScreens = {
  InvoiceEditor: InvoiceEditorScreen,
  InvoiceDetail: InvoiceDetailScreen,
};
