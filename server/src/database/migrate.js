import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { migrateJobTables } from '../jobs/worker.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Safe to call from several instances at once: each waits for the migration lock. */
export async function migrateDatabase(dependencies) {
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
