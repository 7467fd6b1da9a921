import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { getCompanyKey } from '../../../../hooks/queryKeys';
import { useCompanyId } from '../../../../hooks/useSession';
import { useTransactionWrites } from '../../../../hooks/useTransactions';
import { usePlatform } from '../../../../platform/PlatformContext';

/**
 * Saves and deletes `transaction` through the sync queue. When the server refuses only the receipt, it
 * already holds the transaction, so the next save must be an edit of that version.
 */
export function useTransactionSaving(transaction) {
  const { files } = usePlatform();
  const queryClient = useQueryClient();
  const companyId = useCompanyId();
  const { saveRecord, deleteRecord } = useTransactionWrites();
  const [{ version, receiptErrorCode }, setSavedState] = useState({
    version: transaction.version,
  });
  const entries = useSelector(
    state =>
      state.sync.entries.filter(entry => entry.record.id === transaction.id),
    shallowEqual,
  );
  const refusedEntry = entries.find(entry => entry.error);
  const unsentEntry = entries.findLast(entry => !entry.isAttempted);

  /** Deletes the unsent entry's kept file once `nextFile` has replaced it. */
  async function removeReplacedFile(nextFile) {
    const file = unsentEntry?.record.receiptFile;
    if (file && file.id !== nextFile?.id) {
      await Promise.allSettled([files.remove(file)]);
    }
  }

  /** Only a file that is already in the queue has an `id`. */
  async function keepFile(file) {
    if (!file || file.id) {
      return file;
    }
    const keptFile = await files.keep(file).catch(error => {
      throw Object.assign(error, { code: 'file_unreadable' });
    });
    return { ...keptFile, id: createUuid() };
  }

  /** Resolves to the sync queue's result, or to `{ isReceiptRefused: true }`. */
  async function saveTransaction(values) {
    const receiptFile = await keepFile(values.receiptFile);
    try {
      const result = await saveRecord({
        ...values,
        id: transaction.id,
        version,
        receiptFile,
      });
      await removeReplacedFile(receiptFile);
      return result;
    } catch (error) {
      if (!error.savedRecord) {
        // The next save keeps its own copy, and signing out deletes only the files of queue entries.
        if (!error.isQueued && receiptFile !== values.receiptFile) {
          await Promise.allSettled([files.remove(receiptFile)]);
        }
        throw error;
      }
      setSavedState({
        version: error.savedRecord.version,
        receiptErrorCode: error.code,
      });
      await Promise.allSettled([
        files.remove(receiptFile),
        removeReplacedFile(receiptFile),
      ]);
      queryClient.invalidateQueries({ queryKey: getCompanyKey(companyId) });
      return { isReceiptRefused: true };
    }
  }

  async function deleteTransaction(values) {
    const result = await deleteRecord({
      ...values,
      version,
      receiptFile: undefined,
    });
    await removeReplacedFile();
    return result;
  }

  return {
    isSaved: version !== undefined,
    queueError: refusedEntry?.error,
    receiptErrorCode:
      receiptErrorCode ?? refusedEntry?.error.fields?.receiptFile,
    saveTransaction,
    deleteTransaction,
  };
}
