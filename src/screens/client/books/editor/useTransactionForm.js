import { isPositiveAmount } from '@marsa/domain/money';
import { transactionSchema } from '@marsa/domain/transactions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../../components/form/useForm';
import { useCompany } from '../../../../hooks/useCompanies';
import { isQueuedConflict } from '../../../../sync/entries';
import { getErrorText } from '../../../../utils/errorText';
import { showSavedToast } from '../../../../utils/toast';
import { useTransactionSaving } from './useTransactionSaving';

function getRefusalText(t, { receiptErrorCode, queueError }) {
  if (receiptErrorCode) {
    return t('books.receiptRefused', {
      reason: getErrorText(t, receiptErrorCode),
    });
  }
  if (queueError) {
    const [errorCode = queueError.code] = Object.values(
      queueError.fields ?? {},
    );
    return t('books.syncRefused', { reason: getErrorText(t, errorCode) });
  }
  return null;
}

export function useTransactionForm(transaction) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saving = useTransactionSaving(transaction);
  const { vatAmount = '0' } = transaction;

  function closeEditor(result, message) {
    form.canLeaveRef.current = true;
    showSavedToast(t, result, message);
    navigation.goBack();
  }

  const form = useForm({
    schema: transactionSchema,
    context: { company: useCompany(), savedTransaction: transaction },
    initialValues: {
      ...transaction,
      vatAmount: isPositiveAmount(vatAmount) ? vatAmount : '',
    },
    onSubmit(values) {
      const { receipt, receiptFile, isReceiptRemoved } = form.values;
      return saving.saveTransaction({
        ...values,
        receipt,
        receiptFile,
        isReceiptRemoved,
      });
    },
    onError(error) {
      if (isQueuedConflict(error)) {
        form.canLeaveRef.current = true;
        navigation.popTo('PendingChanges');
      }
    },
    onSuccess(result) {
      if (result.isReceiptRefused) {
        form.markSaved();
        form.canLeaveRef.current = false;
      } else {
        closeEditor(result, t('books.transactionSaved'));
      }
    },
  });

  return {
    form,
    isSaved: saving.isSaved,
    refusalText: form.formError ? null : getRefusalText(t, saving),
    async deleteTransaction() {
      closeEditor(
        await saving.deleteTransaction(transaction),
        t('books.transactionDeleted'),
      );
    },
  };
}
