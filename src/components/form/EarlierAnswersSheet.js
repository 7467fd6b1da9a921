import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Says that an earlier, unanswered submission created the request, without the later edits of `unsavedSteps`. */
export default function EarlierAnswersSheet({
  unsavedSteps,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const stepLabels = unsavedSteps.map(({ textKey }) => t(`${textKey}.label`));
  return (
    <ConfirmSheet
      isOpen
      icon="alert-outline"
      title={t('sync.earlierAnswers.title')}
      message={t('sync.earlierAnswers.message', {
        steps: stepLabels.join(' · '),
      })}
      confirmLabel={t('sync.earlierAnswers.open')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
