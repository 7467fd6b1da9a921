import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useIsOwner } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import {
  useMarkFiledElsewhere,
  useUnmarkFiledElsewhere,
} from '../../../hooks/useTax';

/** Marks an open period as filed outside Marsa, or undoes that. */
export default function FiledElsewhereButton({
  summary: { id, status, caseId },
}) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const sheet = useSheet();
  const mutations = {
    mark: useMarkFiledElsewhere(),
    unmark: useUnmarkFiledElsewhere(),
  };
  if (!isOwner || caseId) {
    return null;
  }
  const actionName = status === 'open' ? 'mark' : 'unmark';
  return (
    <>
      <Button
        variant="secondary"
        label={t(`tax.${actionName}.label`)}
        onPress={() => sheet.open(actionName)}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          isOpen
          icon="file-check-outline"
          title={t(`tax.${sheet.value}.title`)}
          message={t(`tax.${sheet.value}.message`)}
          confirmLabel={t(`tax.${sheet.value}.confirm`)}
          onConfirm={() => mutations[sheet.value].mutateAsync(id)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
