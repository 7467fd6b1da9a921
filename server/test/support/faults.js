import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import {
  getDatabaseName,
  runOnMaintenanceDatabase,
} from '../../dev/database.js';
import { getRelativeDate, TEST_APPLICATION_NAME } from './deployment.js';
import { postTransaction } from './ledger.js';
import { waitUntil } from './waitUntil.js';

/** Listens on a free port of every interface. The caller closes `listener`. */
export async function occupyPort() {
  const listener = createServer(socket => socket.destroy()).listen(0);
  await once(listener, 'listening');
  return { listener, port: listener.address().port };
}

/** Ends the connections of the deployment's server processes, and no others. */
export function terminateConnections({ pool }) {
  return pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND application_name <> $1`,
    [TEST_APPLICATION_NAME],
  );
}

/** Makes the deployment's database unreachable for its servers. Returns the function that ends the outage. */
export async function startDatabaseOutage({ environment, pool }) {
  const databaseName = pg.escapeIdentifier(
    getDatabaseName(environment.DATABASE_URL),
  );
  const allowConnections = isAllowed =>
    runOnMaintenanceDatabase(environment.DATABASE_URL, maintenancePool =>
      maintenancePool.query(
        `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`,
      ),
    );
  const client = await pool.connect();
  await allowConnections(false);
  await terminateConnections({ pool: client });
  client.release();
  return () => allowConnections(true);
}

/**
 * Starts `request` and suspends it inside its SQL transaction, at its insert into the journal.
 * `response` resolves with the response, or with the error of a broken connection.
 */
export async function suspendRequest({ pool }, request) {
  const client = await pool.connect();
  await client.query('BEGIN; LOCK TABLE journal_lines IN SHARE MODE');
  const response = request.catch(error => error);
  await waitUntil(async () => {
    const { rowCount } = await client.query(
      `SELECT 1 FROM pg_locks WHERE NOT granted AND relation = 'journal_lines'::regclass
       AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`,
    );
    return rowCount > 0;
  });
  return {
    response,
    async resume() {
      await client.query('COMMIT');
      client.release();
    },
  };
}

export const postExpense = (owner, id) =>
  postTransaction(owner, { id, date: getRelativeDate(0), amount: '10.00' });

/** Posts 40 expenses of 10.00 on four connections, and calls `injectFault` at the tenth acknowledgement. */
export async function writeDuringFault(owner, injectFault) {
  const ids = Array.from({ length: 40 }, () => randomUUID());
  const unsentIds = [...ids];
  const acknowledgedIds = [];
  async function postExpenses() {
    while (unsentIds.length > 0) {
      const id = unsentIds.pop();
      const response = await postExpense(owner, id).catch(error => error);
      if (response.ok && acknowledgedIds.push(id) === 10) {
        await injectFault();
      }
    }
  }
  await Promise.all(Array.from({ length: 4 }, postExpenses));
  return { ids, acknowledgedIds };
}
