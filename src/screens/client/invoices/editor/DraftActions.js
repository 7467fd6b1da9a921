import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../components/Button';
import { useFormContext } from '../../../../components/form/FormContext';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import { useDraftWrites } from '../../../../hooks/useInvoices';
import { useSheet } from '../../../../hooks/useSheet';
import { layout } from '../../../../styles/layout';
import { showSavedToast } from '../../../../utils/toast';

/** Duplicates or deletes a draft that has been saved. */
export default function DraftActions({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { values, canLeaveRef } = useFormContext();
  const { deleteRecord } = useDraftWrites();
  const deleteSheet = useSheet();

  async function deleteDraft() {
    showSavedToast(t, await deleteRecord(draft), t('invoices.draftDeleted'));
    canLeaveRef.current = true;
    navigation.goBack();
  }

  return (
    <View style={layout.row}>
      <Button
        isCompact
        variant="secondary"
        label={t('invoices.actions.duplicate')}
        onPress={() =>
          navigation.push('InvoiceEditor', { sourceInvoice: values })
        }
        style={layout.fill}
      />
      <Button
        isCompact
        variant="danger"
        label={t('invoices.deleteDraft')}
        onPress={deleteSheet.open}
        style={layout.fill}
      />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        isDestructive
        icon="trash-can-outline"
        title={t('invoices.deleteDraftTitle')}
        message={t('invoices.deleteDraftMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteDraft}
        onClose={deleteSheet.close}
      />
    </View>
  );
}
