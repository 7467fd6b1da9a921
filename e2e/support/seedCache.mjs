import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import {
  createTemporaryDatabase,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
  runOnMaintenanceDatabase,
} from '../../server/dev/database.js';
import { startApi, stopApi } from './apiProcess.mjs';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server/', import.meta.url),
);
const SOURCE_DIRECTORIES = [
  'dev',
  'domain/src',
  'migrations',
  'src',
  'test/support',
];

const computeHash = text =>
  createHash('sha256').update(text).digest('hex').slice(0, 16);

const TEMPLATE_NAME = `marsa_seed_${computeHash(SERVER_DIRECTORY)}`;
const TEMPLATE_URL = replaceDatabaseName(DEV_DATABASE_URL, TEMPLATE_NAME);
const CACHE_DIRECTORY = join(tmpdir(), TEMPLATE_NAME);
const SEED_FILE_DIRECTORY = join(CACHE_DIRECTORY, 'files');

/** Changes with the server's source, and every hour, since the seed's dates are relative to the current time. */
function computeFingerprint() {
  const sources = SOURCE_DIRECTORIES.flatMap(name =>
    readdirSync(join(SERVER_DIRECTORY, name), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'utf8'));
  return computeHash(
    [new Date().toISOString().slice(0, 13), ...sources].join(),
  );
}

async function buildTemplate() {
  await rm(CACHE_DIRECTORY, { recursive: true, force: true });
  await mkdir(SEED_FILE_DIRECTORY, { recursive: true });
  await dropDatabase(TEMPLATE_URL);
  await stopApi(
    await startApi({
      PORT: await getPort(),
      DATABASE_URL: TEMPLATE_URL,
      FILE_DIRECTORY: SEED_FILE_DIRECTORY,
    }),
  );
}

/**
 * Returns the address of a new seeded database, and copies its uploads to `fileDirectory`. Seeding takes
 * most of the set-up time, so each checkout keeps its latest seed as a template database.
 */
export async function copySeed(fileDirectory) {
  let databaseUrl;
  await runOnMaintenanceDatabase(DEV_DATABASE_URL, async pool => {
    const client = await pool.connect();
    try {
      // Serialises concurrent runs. The lock ends with the connection.
      await client.query('SELECT pg_advisory_lock(hashtext($1))', [
        TEMPLATE_NAME,
      ]);
      const { rowCount } = await client.query(
        'SELECT 1 FROM pg_database WHERE datname = $1',
        [TEMPLATE_NAME],
      );
      const markerPath = join(CACHE_DIRECTORY, computeFingerprint());
      if (rowCount === 0 || !existsSync(markerPath)) {
        await buildTemplate();
        await writeFile(markerPath, '');
      }
      await cp(SEED_FILE_DIRECTORY, fileDirectory, { recursive: true });
      databaseUrl = await createTemporaryDatabase(TEMPLATE_NAME);
    } finally {
      client.release();
    }
  });
  return databaseUrl;
}
