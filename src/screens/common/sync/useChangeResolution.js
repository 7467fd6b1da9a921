import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getCompanyKey } from '../../../hooks/queryKeys';
import { useApiClient } from '../../../hooks/useSession';
import { useSyncQueue } from '../../../hooks/useSyncedData';
import {
  isConflict,
  isRecordGone,
  isWaitingForCustomer,
} from '../../../sync/entries';
import { getErrorText } from '../../../utils/errorText';
import { CHANGE_TYPES } from './changeTypes';

/**
 * Explains a queue entry and names the way forward.
 * @returns {{ message?: string, serverRecord?: object, action?: { label: string, run(): Promise<void> } }}
 */
export function useChangeResolution(entry, onEdit) {
  const { t } = useTranslation();
  const client = useApiClient();
  const syncQueue = useSyncQueue();
  const isHeld = useSelector(state =>
    isWaitingForCustomer(state.sync.entries, entry),
  );
  const { id, resource, companyId, operation, record, error } = entry;
  const serverQuery = useQuery({
    queryKey: [...getCompanyKey(companyId), resource, 'conflict', id],
    queryFn: () =>
      CHANGE_TYPES[resource].getRecord(client, companyId, record.id),
    enabled: isConflict(error),
    gcTime: 0,
  });
  const isDeletion = operation === 'delete';

  if (!error) {
    return { message: isHeld ? t('sync.waitingForCustomer') : undefined };
  }
  const isSent =
    error.code === 'invoice_not_draft' || Boolean(serverQuery.data?.number);
  if (isSent || isRecordGone(error) || isRecordGone(serverQuery.error)) {
    return {
      message: t(isSent ? 'sync.sentElsewhere' : 'sync.deletedElsewhere'),
      action: isDeletion
        ? undefined
        : { label: t('sync.saveAsNew'), run: () => syncQueue.recreate(id) },
    };
  }
  if (isConflict(error)) {
    const serverRecord = serverQuery.data;
    return {
      message: t(serverRecord ? 'sync.conflict' : 'errors.version_conflict'),
      serverRecord,
      // Only the version that the user has seen is replaced.
      action: serverRecord && {
        label: t(isDeletion ? 'sync.deleteAnyway' : 'sync.keepMine'),
        run: () => syncQueue.retry(id, serverRecord.version),
      },
    };
  }
  const [fieldCode] = Object.values(error.fields ?? {});
  return {
    message: getErrorText(t, fieldCode ?? error),
    action: isDeletion
      ? {
          label: t('common.tryAgain'),
          run: () => syncQueue.retry(id, record.version),
        }
      : { label: t('sync.correct'), run: onEdit },
  };
}
