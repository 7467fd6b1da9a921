import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { build, preview } from 'vite';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../server/dev/database.js';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

/** Resolves once the dev entry point has seeded its database and prints its address. */
function startApi(env) {
  const apiProcess = spawn(
    process.execPath,
    [resolvePath('../../server/dev/main.js')],
    { env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  return new Promise((resolve, reject) => {
    apiProcess.on('exit', exitCode =>
      reject(new Error(`The API exited with code ${exitCode}`)),
    );
    apiProcess.stdout.setEncoding('utf8').on('data', output => {
      if (output.includes('Marsa API')) {
        resolve(apiProcess);
      } else if (output.includes('"level":50')) {
        console.error(output);
      }
    });
  });
}

/** Starts the real server on a new database, and a built preview, both on free ports. */
export default async function globalSetup() {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'marsa-e2e-'));
  const databaseUrl = await createTemporaryDatabase();
  const apiPort = await getPort();
  process.env.API_URL = `http://localhost:${apiPort}`;
  process.env.E2E_DATABASE_URL = databaseUrl;

  const viteOptions = {
    configFile: resolvePath('../../dev/vite.config.mjs'),
    logLevel: 'error',
    build: { outDir: join(temporaryDirectory, 'preview'), minify: false },
  };
  const [apiProcess] = await Promise.all([
    startApi({
      PORT: apiPort,
      DATABASE_URL: databaseUrl,
      FILE_DIRECTORY: join(temporaryDirectory, 'files'),
    }),
    build(viteOptions),
  ]);
  const previewServer = await preview({
    ...viteOptions,
    preview: { port: await getPort() },
  });
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return async () => {
    await previewServer.close();
    apiProcess.kill();
    await once(apiProcess, 'exit');
    await dropDatabase(databaseUrl);
    await rm(temporaryDirectory, { recursive: true });
  };
}
