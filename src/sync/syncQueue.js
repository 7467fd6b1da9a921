import { v4 as createUuid } from 'uuid';
import { isTransientError } from '../api/client';
import {
  addChange,
  completeEntry,
  findNextEntry,
  getPendingRecord,
  isConflict,
  isRecordGone,
  recreateEntry,
  refuseEntry,
  retryEntry,
} from './entries';
import { createEntryStore } from './entryStore';

const RETRY_DELAY_MS = 10000;

/** False when the server has the entry's input, or when the open form holds all of it and can correct it. */
function shouldKeepRefusedEntry({ isMerged, operation }, error) {
  if (error.savedRecord) {
    return false;
  }
  return (
    isMerged ||
    isConflict(error) ||
    (operation === 'update' && isRecordGone(error))
  );
}

/** The one path for writes that work offline. Sends entries first in, first out, and drops none by itself. */
export function createSyncQueue({
  isOnline,
  sendEntry,
  onSynced,
  onRemoved,
  onPauseChange,
  ...storeOptions
}) {
  const { isSessionActive } = storeOptions;
  const entryStore = createEntryStore(storeOptions);
  const outcomeListeners = new Map();
  let retryTimeoutId;
  let lastFlush = Promise.resolve();

  /** Rejects when the queue must pause. */
  async function syncEntry(id) {
    const entries = await entryStore.update(current =>
      current.map(entry =>
        entry.id === id ? { ...entry, isAttempted: true } : entry,
      ),
    );
    // A save may have replaced the entry before the update above ran.
    const entry = entries.find(candidate => candidate.id === id);
    if (!entry || !isSessionActive()) {
      return;
    }
    const { record, error } = await sendEntry(entry).then(
      response => ({ record: response }),
      failure => ({ error: failure }),
    );
    if (!error) {
      onSynced(entry, record);
      await entryStore.update(current => completeEntry(current, entry, record));
      onRemoved(entry);
    } else if (error.status === undefined || isTransientError(error)) {
      throw error;
    } else {
      await entryStore.update(current => refuseEntry(current, id, error));
    }
    outcomeListeners.get(id)?.({ entry, record, error });
  }

  async function syncEntries() {
    let entry = findNextEntry(await entryStore.read());
    while (entry && isOnline()) {
      await syncEntry(entry.id);
      entry = findNextEntry(await entryStore.read());
    }
  }

  /** Sends what can be sent, and resolves when the queue is empty, held or paused. */
  function flush() {
    lastFlush = lastFlush.then(async () => {
      clearTimeout(retryTimeoutId);
      // A storage failure pauses the queue like a network failure.
      const [{ status }] = await Promise.allSettled([syncEntries()]);
      if (isSessionActive()) {
        onPauseChange(status === 'rejected');
        if (status === 'rejected') {
          retryTimeoutId = setTimeout(flush, RETRY_DELAY_MS);
        }
      }
    });
    return lastFlush;
  }

  /**
   * Stores a change and, when online, waits for the server's answer.
   * @returns {Promise<{ record?: object, isSynced: boolean }>} Rejects with the ApiError of a refusal,
   *   whose `isQueued` says whether the queue kept the change.
   */
  async function submitChange(change) {
    const id = createUuid();
    // Registered first, because a flush that is already running can send the entry.
    const answer = new Promise(resolve => outcomeListeners.set(id, resolve));
    try {
      const entries = await entryStore.update(current =>
        addChange(current, { ...change, id }),
      );
      const entry = entries.find(candidate => candidate.id === id);
      if (!entry) {
        return { isSynced: true };
      }
      const outcome = isOnline() && (await Promise.race([answer, flush()]));
      if (!outcome) {
        return { record: getPendingRecord(entry), isSynced: false };
      }
      if (!outcome.error) {
        return { record: outcome.record, isSynced: true };
      }
      const isQueued = shouldKeepRefusedEntry(outcome.entry, outcome.error);
      if (!isQueued) {
        await entryStore.update(current =>
          current.filter(other => other.id !== id),
        );
      }
      throw Object.assign(outcome.error, { isQueued });
    } finally {
      outcomeListeners.delete(id);
    }
  }

  async function updateAndFlush(getNextEntries) {
    await entryStore.update(getNextEntries);
    flush();
  }

  return {
    restore: entryStore.read,
    submitChange,
    flush,
    cancelRetry: () => clearTimeout(retryTimeoutId),
    /** Sends a refused entry again, replacing `version` of its record. */
    retry: (entryId, version) =>
      updateAndFlush(current => retryEntry(current, entryId, version)),
    /** Saves a refused entry as a new record. */
    recreate: entryId =>
      updateAndFlush(current => recreateEntry(current, entryId)),
    /** Removes every entry of a record. */
    discard: recordId =>
      updateAndFlush(current =>
        current.filter(({ record }) => record.id !== recordId),
      ),
  };
}
