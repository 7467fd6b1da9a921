import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { build, preview } from 'vite';
import { dropDatabase } from '../../server/dev/database.js';
import { startApi, stopApi } from './apiProcess.mjs';
import { copySeed } from './seedCache.mjs';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

/** Starts the real server on a copy of the seed, and a built preview, both on free ports. */
export default async function globalSetup() {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'marsa-e2e-'));
  const fileDirectory = join(temporaryDirectory, 'files');
  const databaseUrl = await copySeed(fileDirectory);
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
      FILE_DIRECTORY: fileDirectory,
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
    await stopApi(apiProcess);
    await dropDatabase(databaseUrl);
    await rm(temporaryDirectory, { recursive: true });
  };
}
