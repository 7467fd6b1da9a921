import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { layout } from '../../styles/layout';
import { getErrorText } from '../../utils/errorText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import BottomSheet from '../sheets/BottomSheet';

/** Explains why no file was attached and offers the file picker. `sheet.value` is the error code. */
export default function FileErrorSheet({ sheet, imagesOnly, onPickDocument }) {
  const { t } = useTranslation();
  const { openSettings } = usePlatform();
  if (!sheet.isOpen) {
    return null;
  }
  const errorCode = sheet.value;
  const isCameraError = errorCode.startsWith('camera_');
  const title = t(`files.errorTitles.${errorCode}`);
  const message =
    imagesOnly && errorCode === 'file_type_not_allowed'
      ? t('files.imageRequired')
      : getErrorText(t, errorCode);
  const secondaryAction =
    errorCode === 'camera_denied'
      ? {
          label: t('files.openSettings'),
          onPress: () => sheet.closeThen(openSettings),
        }
      : { label: t('common.cancel'), onPress: sheet.close };
  const footer = (
    <View style={layout.row}>
      <Button variant="secondary" {...secondaryAction} style={layout.fill} />
      <Button
        label={t('files.pickDocument')}
        onPress={onPickDocument}
        style={layout.fill}
      />
    </View>
  );
  return (
    <BottomSheet isOpen label={title} footer={footer} onClose={sheet.close}>
      <EmptyState
        isCompact
        icon={isCameraError ? 'camera-off-outline' : 'file-alert-outline'}
        tone={isCameraError ? 'primary' : 'danger'}
        title={title}
        message={message}
      />
    </BottomSheet>
  );
}
