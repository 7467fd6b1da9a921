import { ApiError } from '../api/client';
import { readJson, writeJson } from '../session/storage';

const FORMAT_VERSION = 1;

/** Holds the queue's entries. They change one update at a time, and only once storage has them. */
export function createEntryStore({
  storage,
  storageKey,
  isSessionActive,
  onChange,
}) {
  let entries;
  let lastTask = Promise.resolve();

  function publishEntries(nextEntries) {
    entries = nextEntries;
    if (isSessionActive()) {
      onChange(entries);
    }
  }

  /** A failed read is repeated by the next task, so that nothing overwrites entries that were never loaded. */
  function runTask(task) {
    const result = lastTask.then(async () => {
      if (!entries) {
        publishEntries((await readJson(storage, storageKey))?.entries ?? []);
      }
      if (!isSessionActive()) {
        throw new ApiError({
          status: 401,
          code: 'unauthenticated',
          message: 'The session of this queue has ended',
        });
      }
      await task();
      return entries;
    });
    lastTask = Promise.allSettled([result]);
    return result;
  }

  return {
    /** Both resolve to the entries. */
    read: () => runTask(() => {}),
    update: getNextEntries =>
      runTask(async () => {
        const nextEntries = getNextEntries(entries);
        await writeJson(storage, storageKey, {
          formatVersion: FORMAT_VERSION,
          entries: nextEntries,
        });
        publishEntries(nextEntries);
      }),
  };
}
