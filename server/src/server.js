import { createApp } from './app.js';
import { migrateDatabase } from './database/migrate.js';
import { checkConnection } from './database/pool.js';
import { startHttpServer } from './http/httpServer.js';
import { startWorker } from './jobs/worker.js';
import { startLiveServer } from './live/server.js';

// Under the 30 seconds that most process managers allow before SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Migrates the database, then starts the HTTP server, its WebSocket and the job worker. */
export async function startServer(dependencies, app = createApp(dependencies)) {
  const { config, logger, pool } = dependencies;
  await checkConnection(pool);
  await migrateDatabase(dependencies);
  const { httpServer, drain } = await startHttpServer(app, config.port);
  const liveServer = await startLiveServer(dependencies, httpServer);
  const worker = await startWorker(dependencies);
  logger.info({ port: httpServer.address().port }, 'Server is listening');

  async function stop() {
    logger.info('Server is stopping');
    // The HTTP server waits for open WebSockets, so they close with it.
    await Promise.all([drain(), liveServer.stop(), worker.stop()]);
    await pool.end();
  }
  return { httpServer, stop };
}

export function exitOnStartupError(error) {
  console.error(error.message);
  process.exit(1);
}

/** Node's own handler would print the error's message and properties, which can quote user data. */
export function exitOnUncaughtError(logger) {
  process.on('uncaughtException', error => {
    logger.fatal({ error }, 'Uncaught error');
    process.exit(1);
  });
}

function exitOnShutdownTimeout() {
  console.error(
    `Requests or jobs were still running after ${SHUTDOWN_TIMEOUT_MS} ms.`,
  );
  process.exit(1);
}

export function stopOnSignal(stop) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      setTimeout(exitOnShutdownTimeout, SHUTDOWN_TIMEOUT_MS);
      await (stopPromise ??= stop());
      process.exit(0);
    });
  }
}
