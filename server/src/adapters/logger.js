import pino from 'pino';
import { isConnectionError } from '../database/errors.js';
import { ApiError } from '../http/errors.js';

const INVALID_STATEMENT_SQL_CLASS = '42';

/** Any other message can quote a value: a SQL parameter, an SMTP reply, a vendor's response. */
function hasSafeMessage(error) {
  return (
    error instanceof ApiError ||
    Boolean(error.syscall) ||
    isConnectionError(error) ||
    String(error.code).startsWith(INVALID_STATEMENT_SQL_CLASS) ||
    error instanceof ReferenceError ||
    (error instanceof TypeError && !error.code)
  );
}

/** Returns the frames of `stack`, without the message that precedes them. */
function listStackFrames({ stack = '', message }) {
  return stack.replace(message, '').match(/(?<=^ +at ).+$/gm) ?? [];
}

/** Copies named properties only, because pg's `detail` and others quote row values. */
function serializeError(error) {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: error.code,
    message: hasSafeMessage(error) ? error.message : undefined,
    constraint: error.constraint,
    smtpResponseCode: error.responseCode,
    contractPaths: error.status && error.errors?.map(({ path }) => path),
    stack: listStackFrames(error),
    cause: error.cause && serializeError(error.cause),
  };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
