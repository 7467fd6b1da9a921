import { MAX_FILE_SIZE_BYTES } from '@marsa/domain/uploads';
import { isConnectionError } from '../database/errors.js';
import {
  ApiError,
  createInvalidCharactersError,
  createNotFoundError,
  createValidationError,
} from './errors.js';

const FIELD_CODES_BY_KEYWORD = {
  required: 'required',
  maxLength: 'too_long',
  maxItems: 'too_many_items',
};
// PostgreSQL cannot store U+0000 in text (22021) or jsonb (22P05), nor a lone surrogate in jsonb (22P02).
const INVALID_TEXT_SQL_STATES = ['22021', '22P05', '22P02'];
// The contract validator drops the error codes of its multipart parser, which leaves only these messages.
const MALFORMED_MULTIPART_MESSAGE =
  /^(Unexpected end of form|Malformed (part header|content type)|Request aborted)$/;

/** Converts the contract validator's "/body/lines/0/qty" to the form path "lines[0].qty". */
function toFieldPath(pointer) {
  return pointer
    .replace(/^\/(body|query|params)\//, '')
    .replace(/\/(\d+)/g, '[$1]')
    .replaceAll('/', '.');
}

function convertContractError({ errors, message }) {
  if (errors.some(({ path }) => path.startsWith('/params/'))) {
    return createNotFoundError('record');
  }
  const fields = errors.map(({ path, errorCode = '' }) => [
    toFieldPath(path),
    FIELD_CODES_BY_KEYWORD[errorCode.split('.')[0]] ?? 'invalid',
  ]);
  return new ApiError(422, 'validation_failed', message, {
    fields: Object.fromEntries(fields),
  });
}

function convertError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.constraint?.endsWith('_pkey')) {
    return createValidationError({ id: 'id_in_use' });
  }
  if (INVALID_TEXT_SQL_STATES.includes(error.code)) {
    return createInvalidCharactersError();
  }
  if (error.type === 'entity.too.large') {
    return new ApiError(
      413,
      'body_too_large',
      `The JSON body exceeds ${error.limit} bytes`,
    );
  }
  if (error.status === 413) {
    return new ApiError(
      413,
      'file_too_large',
      `An upload is one file of at most ${MAX_FILE_SIZE_BYTES} bytes`,
      { fields: { file: 'file_too_large' } },
    );
  }
  if (MALFORMED_MULTIPART_MESSAGE.test(error.message)) {
    return new ApiError(
      422,
      'malformed_request',
      'The multipart body cannot be parsed',
    );
  }
  if (error.status === 400) {
    return error.errors
      ? convertContractError(error)
      : new ApiError(
          422,
          'malformed_request',
          'The request body or URL cannot be parsed',
        );
  }
  if (error.status > 400 && error.status < 500) {
    return new ApiError(
      error.status,
      error.status === 404 ? 'not_found' : 'unsupported_request',
      error.message,
    );
  }
  if (isConnectionError(error)) {
    return new ApiError(
      503,
      'database_unavailable',
      'PostgreSQL is unavailable',
    );
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function handleError(error, request, response, _next) {
  const { status, code, message, fields } = convertError(error);
  if (status >= 500) {
    request.log.error({ error }, 'Request failed');
  }
  if (response.headersSent) {
    // Express's own handler would print the error's message, which can quote user data.
    response.destroy();
    return;
  }
  response.status(status).json({ code, message, fields });
}
