import ExportButton from '../books/ExportButton';

export default function ReturnExportButton({
  period: { id, taxType, start, end },
}) {
  return (
    <ExportButton
      name={`tax-returns/${id}`}
      fileNameParts={[`${taxType}-return`, start, end]}
    />
  );
}
