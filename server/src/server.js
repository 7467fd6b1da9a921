import { once } from 'node:events';
import { promisify } from 'node:util';
import { createApp } from './app.js';
import { migrateDatabase } from './database/migrate.js';
import { checkConnection } from './database/pool.js';
import { startWorker } from './jobs/worker.js';
import { startLiveServer } from './live/server.js';

/** Migrates the database, then starts the job worker, the HTTP server and its WebSocket. */
export async function startServer(dependencies, app = createApp(dependencies)) {
  const { config, logger, pool } = dependencies;
  await checkConnection(pool);
  await migrateDatabase(dependencies);
  const worker = await startWorker(dependencies);
  const httpServer = app.listen(config.port);
  await once(httpServer, 'listening');
  const liveServer = await startLiveServer(dependencies, httpServer);
  logger.info({ port: httpServer.address().port }, 'Server is listening');

  async function stop() {
    // The HTTP server waits for open sockets, so they close with it.
    await Promise.all([
      promisify(httpServer.close.bind(httpServer))(),
      liveServer.stop(),
    ]);
    await worker.stop();
    await pool.end();
  }
  return { httpServer, stop };
}

export function exitOnStartupError(error) {
  console.error(error.message);
  process.exit(1);
}

export function stopOnSignal(stop) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      await (stopPromise ??= stop());
      process.exit(0);
    });
  }
}
