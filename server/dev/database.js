import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { checkConnection } from '../src/database/pool.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/marsa_dev';

export const getDatabaseName = databaseUrl =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

export async function runOnMaintenanceDatabase(databaseUrl, callback) {
  const pool = new pg.Pool({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
  });
  try {
    await checkConnection(pool);
    await callback(pool);
  } finally {
    await pool.end();
  }
}

export function createDatabaseIfMissing(
  databaseUrl,
  templateName = 'template1',
) {
  const databaseName = getDatabaseName(databaseUrl);
  return runOnMaintenanceDatabase(databaseUrl, async pool => {
    const { rowCount } = await pool.query(
      'SELECT 1 FROM pg_database WHERE datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await pool.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
      );
    }
  });
}

/** Creates a database, empty or a copy of `templateName`, on the server that DATABASE_URL names, and returns its address. */
export async function createTemporaryDatabase(templateName) {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `marsa_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}

export function dropDatabase(databaseUrl) {
  return runOnMaintenanceDatabase(databaseUrl, pool =>
    pool.query(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
    ),
  );
}
