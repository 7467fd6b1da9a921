import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Asks before typed input is thrown away. */
export default function DiscardSheet({ sheet, onDiscard }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      isDestructive
      icon="file-undo-outline"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onConfirm={() => sheet.closeThen(onDiscard)}
      onClose={sheet.close}
    />
  );
}
