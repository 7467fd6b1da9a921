import { v4 as createUuid } from 'uuid';

/**
 * Pure functions on the sync queue's entries.
 *
 * @typedef {object} Entry
 * @property {string} id
 * @property {'customers' | 'invoices' | 'transactions'} resource
 * @property {string} companyId
 * @property {'create' | 'update' | 'delete'} operation
 * @property {object} record The record as the user saved it. `version` is the version that it replaces.
 * @property {boolean} isAttempted The server may have applied it, so it must be repeated unchanged.
 * @property {boolean} [isMerged] It holds the input of more than one save.
 * @property {{ status: number, code: string, fields: object }} [error] Set when the server refused it.
 */

const GONE_CODES = ['not_found', 'invoice_not_draft'];

/** The record was edited elsewhere. */
export const isConflict = error => error?.code === 'version_conflict';

/** The record was deleted or sent elsewhere, so no correction can update it. */
export const isRecordGone = error => GONE_CODES.includes(error?.code);

/** No correction of the input can resolve this refusal. */
export const isChangedElsewhere = error =>
  isConflict(error) || isRecordGone(error);

/** The queue kept this refused save, and its user must choose between it and the server's record. */
export const isQueuedConflict = error =>
  error.isQueued && isChangedElsewhere(error);

const isForSameRecord = (left, right) => left.record.id === right.record.id;

/** Returns the version that the server gives the record when it applies `entry`. */
function getResultingVersion(entry) {
  return entry.operation === 'create' ? 1 : entry.record.version + 1;
}

/** Returns `entry` as an unsent change on top of `version`. Without a version it creates the record. */
function rebaseEntry(entry, version) {
  const writeOperation = version ? 'update' : 'create';
  return {
    ...entry,
    operation: entry.operation === 'delete' ? 'delete' : writeOperation,
    record: { ...entry.record, version },
    isAttempted: false,
    error: undefined,
  };
}

/** Replaces `entry`, which the server has not applied, and all later entries of its record with `laterEntry`. */
function mergeEntries(entries, entry, laterEntry) {
  const isCancelled =
    entry.operation === 'create' && laterEntry.operation === 'delete';
  const merged = isCancelled
    ? []
    : [{ ...rebaseEntry(laterEntry, entry.record.version), isMerged: true }];
  const index = entries.indexOf(entry);
  return [
    ...entries.slice(0, index),
    ...merged,
    ...entries.slice(index).filter(other => !isForSameRecord(other, entry)),
  ];
}

/** Adds a change as entry `id`, merged with the record's last entry when the server has not applied that one. */
export function addChange(
  entries,
  { id, resource, companyId, record, isDeletion },
) {
  const entry = {
    id,
    resource,
    companyId,
    record,
    operation: isDeletion ? 'delete' : 'update',
  };
  const lastEntry = entries.findLast(other => isForSameRecord(other, entry));
  if (lastEntry && !lastEntry.isAttempted) {
    return mergeEntries(entries, lastEntry, entry);
  }
  return [
    ...entries,
    rebaseEntry(
      entry,
      lastEntry ? getResultingVersion(lastEntry) : record.version,
    ),
  ];
}

/** Removes an entry that the server applied and answered with `record`. */
export function completeEntry(entries, entry, record) {
  // A repeated create returns the record as it is now, and rebasing on that could overwrite another device's edit.
  const shouldRebase = other =>
    entry.operation === 'update' && isForSameRecord(other, entry);
  return entries
    .filter(other => other.id !== entry.id)
    .map(other =>
      shouldRebase(other) ? rebaseEntry(other, record.version) : other,
    );
}

/**
 * Records a refusal. When the record was saved again meanwhile, that later input is tried in its place.
 * `savedRecord` means that the server took the record and refused only its file, so a correction is an update.
 */
export function refuseEntry(
  entries,
  entryId,
  { status, code, fields, savedRecord },
) {
  const sentEntry = entries.find(({ id }) => id === entryId);
  if (!sentEntry) {
    return entries;
  }
  const refusedEntry = {
    ...rebaseEntry(sentEntry, (savedRecord ?? sentEntry.record).version),
    error: { status, code, fields },
  };
  const nextEntries = entries.map(entry =>
    entry === sentEntry ? refusedEntry : entry,
  );
  const lastEntry = nextEntries.findLast(entry =>
    isForSameRecord(entry, refusedEntry),
  );
  return lastEntry === refusedEntry
    ? nextEntries
    : mergeEntries(nextEntries, refusedEntry, lastEntry);
}

/** Queues a refused entry again, on top of the server's current `version`. */
export function retryEntry(entries, entryId, version) {
  return entries.map(entry =>
    entry.id === entryId ? rebaseEntry(entry, version) : entry,
  );
}

/** Turns a refused entry into the creation of a new record. Drafts of a customer follow it to its new id. */
export function recreateEntry(entries, entryId) {
  const previousId = entries.find(({ id }) => id === entryId)?.record.id;
  const id = createUuid();
  return entries.map(entry => {
    const { record } = entry;
    if (entry.id === entryId) {
      return rebaseEntry({ ...entry, record: { ...record, id } }, undefined);
    }
    return previousId && record.customerId === previousId && !entry.isAttempted
      ? rebaseEntry(
          { ...entry, record: { ...record, customerId: id } },
          record.version,
        )
      : entry;
  });
}

/** True for a draft whose customer the server does not have yet. */
export function isWaitingForCustomer(entries, { record }) {
  return entries.some(
    other =>
      other.operation === 'create' && other.record.id === record.customerId,
  );
}

/** Returns the oldest entry that is not refused and waits for no other entry. */
export function findNextEntry(entries) {
  return entries.find(
    entry =>
      !entry.error &&
      !isWaitingForCustomer(entries, entry) &&
      entries.find(other => isForSameRecord(other, entry)) === entry,
  );
}

/** Returns the record as screens show it while `entry` is in the queue. */
export function getPendingRecord(entry) {
  // After a conflict the next version is another device's, which a form must not claim to have seen.
  const version = isConflict(entry.error)
    ? entry.record.version
    : getResultingVersion(entry);
  return {
    ...entry.record,
    version,
    syncState: entry.error ? 'refused' : 'pending',
  };
}

/** Several entries of one record are one change to the user. */
export const countRecords = entries =>
  new Set(entries.map(({ record }) => record.id)).size;
