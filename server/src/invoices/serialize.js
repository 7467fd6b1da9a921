import { getInvoiceStatus } from '@marsa/domain/invoices';

export function getPayUrl(config, payToken) {
  return `${config.publicUrl}/pay/${payToken}`;
}

/** Converts an invoice row to its API form, with the status of the current date. */
export function serializeInvoice({ clock, config }, invoice) {
  const { settlementStatus: _settlementStatus, payToken, ...fields } = invoice;
  return {
    ...fields,
    status: getInvoiceStatus(invoice, clock.getCurrentDate()),
    payUrl: payToken && getPayUrl(config, payToken),
  };
}
