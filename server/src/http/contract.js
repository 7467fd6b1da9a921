import { fileURLToPath } from 'node:url';
import { parseInput } from '@marsa/domain/fields';
import { MAX_FILE_SIZE_BYTES } from '@marsa/domain/uploads';
import OpenApiValidator from 'express-openapi-validator';
import { createValidationError } from './errors.js';

export const CONTRACT_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url),
);

/** Options of multer, which buffers the one file of a multipart request in memory. */
export const UPLOAD_OPTIONS = {
  defParamCharset: 'utf8',
  limits: {
    fileSize: MAX_FILE_SIZE_BYTES,
    files: 1,
    fields: 20,
    fieldSize: 64 * 1024,
  },
};

/** Checks the shape of every request and response against openapi.yaml. */
export function createContractValidator() {
  return OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    $refParser: { mode: 'dereference' },
    ajvFormats: { mode: 'full' },
    validateRequests: { allErrors: true },
    fileUploader: UPLOAD_OPTIONS,
    validateResponses: true,
    // The session guard has already checked the token.
    validateSecurity: false,
  });
}

/** Normalises `input` with a schema of @marsa/domain, or throws a 422 with its field errors. */
export function requireValidInput(schema, input, context) {
  const { values, fieldErrors } = parseInput(schema, input, context);
  if (fieldErrors) {
    throw createValidationError(fieldErrors);
  }
  return values;
}
