import pino from 'pino';

/** Drops `detail` and the other pg error properties, which quote row values. */
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack,
    cause: error.cause?.code,
  };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
