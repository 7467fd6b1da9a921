import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { migrateJobTables } from '../jobs/worker.js';
import { queryRow, sql } from './query.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

// The tax tables use multiranges.
const MIN_POSTGRES_VERSION = 14;

async function checkPostgresVersion(pool) {
  const { version } = await queryRow(
    pool,
    sql`SELECT current_setting('server_version_num')::integer / 10000 AS version`,
  );
  if (version < MIN_POSTGRES_VERSION) {
    throw new Error(
      `Expected PostgreSQL ${MIN_POSTGRES_VERSION} or later, found ${version}; check DATABASE_URL.`,
    );
  }
}

/** Safe to call from several instances at once: each waits for the migration lock. */
export async function migrateDatabase(dependencies) {
  await checkPostgresVersion(dependencies.pool);
  await runner({
    databaseUrl: dependencies.config.databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: message => dependencies.logger.debug(message),
  });
  await migrateJobTables(dependencies);
}
