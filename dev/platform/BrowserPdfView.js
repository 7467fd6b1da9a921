import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { layout } from '../../src/styles/layout';

async function renderFirstPage(uri) {
  const body = await (await fetch(uri)).blob();
  const response = await fetch('/pdf-page', { method: 'POST', body });
  return response.ok ? URL.createObjectURL(await response.blob()) : null;
}

/** Headless Chromium has no PDF viewer, so it gets the first page as an image from pdfPagePlugin. */
export default function BrowserPdfView({ uri, label }) {
  const { data: imageUri, isLoading } = useQuery({
    queryKey: ['pdfPage', uri],
    queryFn: () => renderFirstPage(uri),
    enabled: !navigator.pdfViewerEnabled,
    staleTime: Infinity,
  });
  if (isLoading) {
    return <ActivityIndicator aria-label={label} style={layout.fill} />;
  }
  return imageUri ? (
    <img className="pdf-page" alt={label} src={imageUri} />
  ) : (
    <iframe
      className="pdf-frame"
      title={label}
      src={`${uri}#toolbar=0&view=FitH`}
    />
  );
}
