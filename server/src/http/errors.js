/** The error catalogue. `message` is technical; the app turns `code` into the user's words. */
export class ApiError extends Error {
  constructor(status, code, message, { fields = {}, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { status, code, fields });
  }
}

export const createUnauthenticatedError = () =>
  new ApiError(
    401,
    'unauthenticated',
    'The bearer token is missing, expired or revoked',
  );

export const createForbiddenError = requiredRole =>
  new ApiError(
    403,
    'forbidden',
    `This operation requires role "${requiredRole}"`,
  );

export const createNotFoundError = entityName =>
  new ApiError(404, 'not_found', `No such ${entityName}`);

export const createVersionConflictError = (version, currentVersion) =>
  new ApiError(
    409,
    'version_conflict',
    `Received version ${version}, but the current version is ${currentVersion}`,
  );

/** @param {Record<string, string>} fields Error codes by field path. */
export const createValidationError = fields =>
  new ApiError(
    422,
    'validation_failed',
    `Invalid fields: ${Object.keys(fields).join(', ')}`,
    { fields },
  );

/** A well-formed request that a business rule refuses. `fieldName` is the form field to blame, if any. */
export const createRuleError = (code, message, fieldName) =>
  new ApiError(422, code, message, {
    fields: fieldName ? { [fieldName]: code } : {},
  });

export const createInvalidCharactersError = () =>
  createRuleError(
    'invalid_characters',
    'A value contains a character that cannot be stored, such as U+0000',
  );

export const createRateLimitError = (code, message) =>
  new ApiError(429, code, message);

export const createUnavailableError = (code, message, cause) =>
  new ApiError(503, code, message, { cause });

/** Returns `record`, or throws a 404 when it is undefined. */
export function requireFound(record, entityName) {
  if (!record) {
    throw createNotFoundError(entityName);
  }
  return record;
}
