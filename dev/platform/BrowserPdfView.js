export default function BrowserPdfView({ uri, label }) {
  return (
    <iframe
      className="pdf-frame"
      title={label}
      src={`${uri}#toolbar=0&view=FitH`}
    />
  );
}
