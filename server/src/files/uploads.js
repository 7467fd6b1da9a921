import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import {
  getUploadErrorCode,
  listAllowedMimes,
  normalizeFileName,
} from '@marsa/domain/uploads';
import { fileTypeFromBuffer } from 'file-type';
import { createRuleError, createValidationError } from '../http/errors.js';
import { throwStoreError } from './errors.js';

/** Detects the type by content. A damaged header counts as an unknown type. */
async function detectMime(buffer) {
  const fileType = await fileTypeFromBuffer(buffer).catch(() => undefined);
  return fileType?.mime;
}

/**
 * Validates and stores the multipart field `file`, which the contract validator has buffered.
 * A caller that then refuses the request deletes `fileKey` from the store.
 */
export async function storeUpload({ fileStore }, request, options) {
  const file = request.files?.find(({ fieldname }) => fieldname === 'file');
  if (!file) {
    throw createValidationError({ file: 'required' });
  }
  const mime = await detectMime(file.buffer);
  const sizeBytes = file.size;
  const errorCode = getUploadErrorCode({ mime, sizeBytes }, options);
  if (errorCode) {
    throw createRuleError(
      errorCode,
      `Expected ${listAllowedMimes(options).join(', ')}; received ${sizeBytes} bytes of ${mime ?? 'an unknown type'}`,
      'file',
    );
  }
  return {
    fileKey: await fileStore.save(file.buffer).catch(throwStoreError),
    fileName: normalizeFileName(file.originalname, mime),
    mime,
    sizeBytes,
  };
}

/** Streams a stored file as a download. */
export async function sendStoredFile(
  { fileStore },
  response,
  { fileKey, fileName, mime },
) {
  const stream = fileStore.createReadStream(fileKey);
  // Waiting for the first bytes lets an unreadable file still produce a JSON error.
  await once(stream, 'readable').catch(throwStoreError);
  response.attachment(fileName).type(mime);
  await pipeline(stream, response).catch(error => {
    const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnect) {
      throw error;
    }
  });
}
