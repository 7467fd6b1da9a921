import { isTransientError } from '../api/client';
import { readJson, writeJson } from '../session/storage';
import { addChange, findNextEntry, getPendingRecord } from './entries';

const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 10000;

/** The one path for writes that work offline. Sends entries first in, first out, and drops none by itself. */
export function createSyncQueue({
  storage,
  storageKey,
  isOnline,
  isSessionActive,
  sendEntry,
  onChange,
  onSynced,
}) {
  let entries = [];
  let retryTimeoutId;
  let lastFlush = Promise.resolve();
  let lastUpdate = readJson(storage, storageKey).then(stored =>
    publishEntries(stored?.entries ?? []),
  );
  const outcomeListeners = new Map();

  function publishEntries(nextEntries) {
    entries = nextEntries;
    if (isSessionActive()) {
      onChange(entries);
    }
  }

  /** Runs updates one at a time. The entries change only once storage holds them. */
  function updateEntries(update) {
    const result = lastUpdate.then(async () => {
      if (isSessionActive()) {
        const nextEntries = update(entries);
        await writeJson(storage, storageKey, {
          formatVersion: FORMAT_VERSION,
          entries: nextEntries,
        });
        publishEntries(nextEntries);
      }
    });
    lastUpdate = Promise.allSettled([result]);
    return result;
  }

  const patchEntry = (id, patch) =>
    updateEntries(current =>
      current.map(entry => (entry.id === id ? { ...entry, ...patch } : entry)),
    );
  const discardEntry = id =>
    updateEntries(current => current.filter(entry => entry.id !== id));

  /** Returns false when the queue must pause. */
  async function syncEntry(id) {
    await patchEntry(id, { isAttempted: true });
    // Read after the write above, because an edit may have been merged in the meantime.
    const entry = entries.find(candidate => candidate.id === id);
    if (!entry || !isSessionActive()) {
      return true;
    }
    const { record, error } = await sendEntry(entry).then(
      response => ({ record: response }),
      failure => ({ error: failure }),
    );
    if (!error) {
      onSynced(entry, record);
      await discardEntry(id);
    } else if (error.status === undefined || isTransientError(error)) {
      return false;
    } else {
      await patchEntry(id, {
        isAttempted: false,
        error: { status: error.status, code: error.code, fields: error.fields },
      });
    }
    outcomeListeners.get(id)?.({ record, error });
    return true;
  }

  /** Returns false when the queue paused. */
  async function syncEntries() {
    await lastUpdate;
    while (isOnline() && isSessionActive() && findNextEntry(entries)) {
      if (!(await syncEntry(findNextEntry(entries).id))) {
        return false;
      }
    }
    return true;
  }

  /** Sends what can be sent, and resolves when the queue is empty, held or paused. */
  function flush() {
    lastFlush = lastFlush.then(async () => {
      clearTimeout(retryTimeoutId);
      // A storage failure pauses the queue like a network failure.
      const isComplete = await syncEntries().catch(() => false);
      if (!isComplete && isSessionActive()) {
        retryTimeoutId = setTimeout(flush, RETRY_DELAY_MS);
      }
    });
    return lastFlush;
  }

  /**
   * Stores a change and, when online, waits for the server's answer.
   * @returns {Promise<{ record?: object, isSynced: boolean }>} Rejects with the ApiError of a refusal.
   */
  async function submitChange(change) {
    let addition;
    await updateEntries(
      current => (addition = addChange(current, change)).entries,
    );
    const { entry, isMerged } = addition;
    if (!entry) {
      return { isSynced: true };
    }
    const outcome = await new Promise(resolve => {
      outcomeListeners.set(entry.id, resolve);
      flush().then(() => resolve(null));
    });
    outcomeListeners.delete(entry.id);
    if (!outcome) {
      return { record: getPendingRecord(entry), isSynced: false };
    }
    if (outcome.error) {
      // The open form still holds this input. A merged entry holds earlier input too, and a conflict needs a decision.
      if (!isMerged && outcome.error.status !== 409) {
        await discardEntry(entry.id);
      }
      throw outcome.error;
    }
    return { record: outcome.record, isSynced: true };
  }

  return {
    submitChange,
    discardEntry,
    flush,
    cancelRetry: () => clearTimeout(retryTimeoutId),
  };
}
