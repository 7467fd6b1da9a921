import { createUnavailableError } from '../http/errors.js';

export function throwStoreError(cause) {
  throw createUnavailableError(
    'file_store_unavailable',
    'The file store failed',
    cause,
  );
}
