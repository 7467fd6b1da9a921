import { isDeepStrictEqual } from 'node:util';
import { createVersionConflictError } from './errors.js';

/**
 * Decides what an edit of an offline-editable record does: true to apply it, false when the stored
 * record already holds `values` (a repeated request). Throws a 409 for any other stale `version`.
 */
export function shouldApplyEdit(storedRecord, version, values) {
  if (storedRecord.version === version) {
    return true;
  }
  if (
    Object.entries(values).every(([key, value]) =>
      isDeepStrictEqual(storedRecord[key], value),
    )
  ) {
    return false;
  }
  throw createVersionConflictError(version, storedRecord.version);
}

/** A deletion may name the `version` that its user saw; throws a 409 when the record has changed since. */
export function requireCurrentVersion(storedRecord, version) {
  if (version !== undefined && storedRecord.version !== version) {
    throw createVersionConflictError(version, storedRecord.version);
  }
}
