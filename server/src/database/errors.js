// Connection exceptions, a server that is stopping or starting, no free connection slot, a database
// that refuses connections, a read-only standby after a failover, and an idle transaction's timeout.
const UNAVAILABLE_SQL_STATE = /^(08...|57P0.|53300|55000|25006|25P03)$/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg gives these errors no code.
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns whether `error` from pg means that PostgreSQL is unavailable, so that a retry can succeed. */
export function isConnectionError({ code, message }) {
  return (
    UNAVAILABLE_SQL_STATE.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_ERROR_MESSAGE.test(message)
  );
}
