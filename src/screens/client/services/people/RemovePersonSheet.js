import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import { useRemovePerson } from '../../../../hooks/usePeople';
import { showToast } from '../../../../utils/toast';

/** `sheet.value` is the person. */
export default function RemovePersonSheet({ sheet }) {
  const { t } = useTranslation();
  const removal = useRemovePerson();

  async function removePerson() {
    await removal.mutateAsync(sheet.value.id);
    showToast(t('people.removed'));
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={sheet.isOpen}
      icon="account-remove-outline"
      title={t('people.removeTitle', { name: sheet.value?.fullName })}
      message={t('people.removeMessage')}
      confirmLabel={t('common.remove')}
      onConfirm={removePerson}
      onClose={sheet.close}
    />
  );
}
