import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { getCompanyKey } from '../../../hooks/queryKeys';
import { useOpenInCompany } from '../../../hooks/useOpenInCompany';
import { useCompanyId } from '../../../hooks/useSession';
import { useSheet } from '../../../hooks/useSheet';
import { useSyncQueue } from '../../../hooks/useSyncedData';
import { usePlatform } from '../../../platform/PlatformContext';
import { getPendingRecord } from '../../../sync/entries';
import { removeKeptFiles } from '../../../sync/keptFiles';
import CustomerFormSheet from '../../client/customers/CustomerFormSheet';
import ChangeCard from './ChangeCard';
import { CHANGE_TYPES } from './changeTypes';

/** One entry per record, its latest, with those that need a decision first. */
function listChanges(entries) {
  const changes = [
    ...new Map(entries.map(entry => [entry.record.id, entry])).values(),
  ];
  return [
    ...changes.filter(({ error }) => error),
    ...changes.filter(({ error }) => !error),
  ];
}

export default function PendingChangesScreen() {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const queryClient = useQueryClient();
  const syncQueue = useSyncQueue();
  const activeCompanyId = useCompanyId();
  const openInCompany = useOpenInCompany();
  const { entries, isOnline, isPaused } = useSelector(state => state.sync);
  const discardSheet = useSheet();
  const customerSheet = useSheet();

  function editChange(entry) {
    const route = CHANGE_TYPES[entry.resource].getEditorRoute?.(entry.record);
    if (!route && entry.companyId === activeCompanyId) {
      customerSheet.open(getPendingRecord(entry));
    } else {
      openInCompany(entry.companyId, route ?? { name: 'Customers' });
    }
  }

  async function discardChange({ companyId, record }) {
    await syncQueue.discard(record.id);
    queryClient.invalidateQueries({ queryKey: getCompanyKey(companyId) });
    await removeKeptFiles(
      files,
      entries.filter(entry => entry.record.id === record.id),
    );
  }

  const isDiscardUncertain = entries.some(
    entry =>
      entry.isAttempted && entry.record.id === discardSheet.value?.record.id,
  );
  const pauseNotice = isOnline && isPaused && entries.length > 0 && (
    <Notice
      message={t('sync.paused')}
      action={{ label: t('common.tryAgain'), onPress: syncQueue.flush }}
    />
  );
  return (
    <Screen title={t('sync.title')}>
      <PagedList
        list={{ items: listChanges(entries), refetch: syncQueue.flush }}
        header={pauseNotice || null}
        renderItem={entry => (
          <ChangeCard
            entry={entry}
            onEdit={() => editChange(entry)}
            onDiscard={() => discardSheet.open(entry)}
          />
        )}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        isDestructive
        icon="delete-outline"
        title={t('sync.discardTitle')}
        message={t(
          isDiscardUncertain
            ? 'sync.discardAttemptedMessage'
            : 'sync.discardMessage',
        )}
        confirmLabel={t('common.discard')}
        onConfirm={() => discardChange(discardSheet.value)}
        onClose={discardSheet.close}
      />
      {customerSheet.isOpen && (
        <CustomerFormSheet
          customer={customerSheet.value}
          onClose={customerSheet.close}
        />
      )}
    </Screen>
  );
}
