export default function InvoiceExportButton() {
  return null;
}
