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
 * @property {{ status: number, code: string, fields: object }} [error] Set when the server refused it.
 */

function getOperation({ record, isDeletion }) {
  if (isDeletion) {
    return 'delete';
  }
  return record.version ? 'update' : 'create';
}

/** Returns the version that the server gives the record when it applies `entry`. */
export function getResultingVersion(entry) {
  return entry.operation === 'create' ? 1 : entry.record.version + 1;
}

/**
 * Adds a change, merged into the record's last entry when the server has not applied that one.
 * @returns {{ entries: Entry[], entry?: Entry, isMerged: boolean }} No `entry` when nothing is left to send.
 */
export function addChange(entries, change) {
  const { resource, companyId, record, isDeletion } = change;
  const lastEntry = entries.findLast(entry => entry.record.id === record.id);
  if (!lastEntry || lastEntry.isAttempted) {
    const version = lastEntry ? getResultingVersion(lastEntry) : record.version;
    const versionedRecord = { ...record, version };
    const entry = {
      id: createUuid(),
      resource,
      companyId,
      record: versionedRecord,
      operation: getOperation({ record: versionedRecord, isDeletion }),
      isAttempted: false,
    };
    return { entries: [...entries, entry], entry, isMerged: false };
  }
  const otherEntries = entries.filter(entry => entry !== lastEntry);
  if (isDeletion && lastEntry.operation === 'create') {
    return { entries: otherEntries, isMerged: true };
  }
  const mergedRecord = { ...record, version: lastEntry.record.version };
  const entry = {
    ...lastEntry,
    record: mergedRecord,
    operation: getOperation({ record: mergedRecord, isDeletion }),
    error: undefined,
  };
  // An edited draft may now name a customer that was queued after it, so it moves behind that customer.
  const mustMove = entries
    .slice(entries.indexOf(lastEntry))
    .some(other => other.record.id === record.customerId);
  return {
    entries: mustMove
      ? [...otherEntries, entry]
      : entries.map(other => (other === lastEntry ? entry : other)),
    entry,
    isMerged: true,
  };
}

/** Returns the oldest entry that is not refused and does not depend on a refused one. */
export function findNextEntry(entries) {
  const heldRecordIds = new Set();
  for (const entry of entries) {
    if (
      !entry.error &&
      !heldRecordIds.has(entry.record.id) &&
      !heldRecordIds.has(entry.record.customerId)
    ) {
      return entry;
    }
    heldRecordIds.add(entry.record.id);
  }
  return undefined;
}

/** Returns the record as screens show it while `entry` is in the queue. */
export function getPendingRecord(entry) {
  return {
    ...entry.record,
    version: getResultingVersion(entry),
    syncState: entry.error ? 'refused' : 'pending',
  };
}
