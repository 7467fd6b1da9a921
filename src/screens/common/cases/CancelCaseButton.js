import { listNextStages } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useChangeCaseStage } from '../../../hooks/useCases';
import { useSheet } from '../../../hooks/useSheet';
import { showToast } from '../../../utils/toast';

export default function CancelCaseButton({ serviceCase }) {
  const { t } = useTranslation();
  const changeStage = useChangeCaseStage();
  const sheet = useSheet();

  async function cancelCase() {
    await changeStage.mutateAsync({
      caseId: serviceCase.id,
      stage: 'cancelled',
    });
    showToast(t('cases.cancel.done'));
  }

  return (
    <>
      {listNextStages(serviceCase.stage, 'client').includes('cancelled') && (
        <Button
          variant="danger"
          label={t('cases.cancel.action')}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        isDestructive
        isOpen={sheet.isOpen}
        icon="close-circle-outline"
        title={t('cases.cancel.title')}
        message={t('cases.cancel.message')}
        confirmLabel={t('cases.cancel.action')}
        cancelLabel={t('cases.cancel.keep')}
        onConfirm={cancelCase}
        onClose={sheet.close}
      />
    </>
  );
}
