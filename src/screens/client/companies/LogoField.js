import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { getLogoUrl } from '../../../api/logo';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import { useFilePicker } from '../../../components/files/useFilePicker';
import IconTile from '../../../components/IconTile';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useAction } from '../../../hooks/useAction';
import {
  useCompany,
  useRemoveLogo,
  useUploadLogo,
} from '../../../hooks/useCompanies';
import { useSheet } from '../../../hooks/useSheet';
import { usePlatform } from '../../../platform/PlatformContext';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { radius } from '../../../styles/spacing';
import { showToast } from '../../../utils/toast';

const LOGO_SIZE = 64;

/** Saves a change at once, apart from the form around it. */
export default function LogoField() {
  const { t } = useTranslation();
  const { apiUrl } = usePlatform();
  const { logoId } = useCompany();
  const uploadLogo = useUploadLogo();
  const removeLogo = useRemoveLogo();
  const removalSheet = useSheet();
  const upload = useAction(async file => {
    await uploadLogo.mutateAsync(file);
    showToast(t('logo.saved'));
  });
  const picker = useFilePicker({ imagesOnly: true, onPick: upload.run });

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        {logoId ? (
          <Image
            role="img"
            aria-label={t('logo.title')}
            source={{ uri: getLogoUrl(apiUrl, logoId) }}
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile icon="image-outline" size={LOGO_SIZE} />
        )}
        <View style={layout.fill}>
          <AppText weight="bold">{t('logo.title')}</AppText>
          <AppText variant="caption" secondary>
            {t('logo.hint')}
          </AppText>
        </View>
      </View>
      <ErrorNotice error={upload.error} />
      <View style={layout.row}>
        <Button
          isCompact
          variant="secondary"
          label={t(logoId ? 'logo.change' : 'logo.add')}
          isLoading={upload.isRunning}
          onPress={picker.open}
          style={layout.fill}
        />
        {logoId && (
          <Button
            isCompact
            variant="secondary"
            label={t('logo.remove')}
            onPress={() => removalSheet.open()}
            style={layout.fill}
          />
        )}
      </View>
      {picker.sheets}
      <ConfirmSheet
        isDestructive
        isOpen={removalSheet.isOpen}
        icon="image-off-outline"
        title={t('logo.removeTitle')}
        message={t('logo.removeMessage')}
        confirmLabel={t('logo.confirmRemoval')}
        onConfirm={() => removeLogo.mutateAsync()}
        onClose={removalSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
});
