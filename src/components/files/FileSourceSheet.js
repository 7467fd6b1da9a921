import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import AppText from '../AppText';
import ListRow from '../ListRow';
import BottomSheet from '../sheets/BottomSheet';

export default function FileSourceSheet({
  sheet,
  imagesOnly,
  onTakePhoto,
  onPickPhoto,
  onPickDocument,
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      title={t(imagesOnly ? 'files.attachImage' : 'files.attachFile')}
      onClose={sheet.close}
    >
      <AppText variant="caption" secondary>
        {t(imagesOnly ? 'files.imageLimits' : 'files.fileLimits')}
      </AppText>
      <ScrollView>
        <ListRow
          icon="camera-outline"
          title={t('files.takePhoto')}
          onPress={onTakePhoto}
        />
        <ListRow
          icon="image-outline"
          title={t('files.pickPhoto')}
          onPress={onPickPhoto}
        />
        <ListRow
          icon="folder-outline"
          title={t('files.pickDocument')}
          onPress={onPickDocument}
        />
      </ScrollView>
    </BottomSheet>
  );
}
