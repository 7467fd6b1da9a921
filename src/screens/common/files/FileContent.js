import { PDF_MIME } from '@marsa/domain/uploads';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import { usePlatform } from '../../../platform/PlatformContext';
import { layout } from '../../../styles/layout';

export default function FileContent({ uri, fileName, mime, onShare }) {
  const { t } = useTranslation();
  const { PdfView } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = () => setHasFailed(true);

  if (hasFailed) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="neutral"
        title={t('files.previewFailedTitle')}
        message={t('files.previewFailedMessage')}
        action={{ label: t('files.openElsewhere'), onPress: onShare }}
      />
    );
  }
  if (mime === PDF_MIME) {
    return <PdfView uri={uri} label={fileName} onError={handleError} />;
  }
  return (
    <ScrollView
      maximumZoomScale={5}
      contentContainerStyle={layout.screenContent}
    >
      <Image
        accessible
        aria-label={fileName}
        source={{ uri }}
        resizeMode="contain"
        onError={handleError}
        style={layout.fill}
      />
    </ScrollView>
  );
}
