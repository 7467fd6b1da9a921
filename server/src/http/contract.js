import { fileURLToPath } from 'node:url';
import { parseInput } from '@marsa/domain/fields';
import { MAX_FILE_SIZE_BYTES } from '@marsa/domain/uploads';
import OpenApiValidator from 'express-openapi-validator';
import { createRuleError, createValidationError } from './errors.js';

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

/** yup throws a TypeError for a key such as "constructor", which it finds on its own field table. */
function hasPrototypeKey(value) {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.entries(value).some(
      ([key, child]) => key in Object.prototype || hasPrototypeKey(child),
    )
  );
}

/** Normalises `input` with a schema of @marsa/domain, or throws a 422 with its field errors. */
export function requireValidInput(schema, input, context) {
  if (hasPrototypeKey(input)) {
    throw createRuleError(
      'malformed_request',
      'A field is named after a member of Object.prototype',
    );
  }
  const { values, fieldErrors } = parseInput(schema, input, context);
  if (fieldErrors) {
    throw createValidationError(fieldErrors);
  }
  return values;
}
