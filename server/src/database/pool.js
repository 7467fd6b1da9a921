import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// Frees the company lock of an instance that lost its network in the middle of a SQL transaction.
const BEGIN_STATEMENT =
  "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '60s'";

// Starting parallel workers or the JIT compiler takes longer than any query of a request should.
const PLANNER_OPTIONS = '-c max_parallel_workers_per_gather=0 -c jit=off';

const types = new pg.TypeOverrides();
// pg would otherwise parse a calendar date as local midnight.
types.setTypeParser(pg.types.builtins.DATE, date => date);

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: 16,
    options: PLANNER_OPTIONS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // Without listeners, a dropped connection is an unhandled "error" event that ends the process.
  const logConnectionError = error =>
    logger.warn({ error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export async function checkConnection(pool) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const { host } = new URL(pool.options.connectionString);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}); check DATABASE_URL.`,
      { cause: error },
    );
  }
}

/** Runs `callback(client)` in one SQL transaction and returns its result. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(BEGIN_STATEMENT);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
