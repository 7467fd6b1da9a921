import { once } from 'node:events';
import { createServer } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;
// Above a proxy's usual 60 seconds. With Node's 5, a proxy reuses a closing connection and answers 502.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Listens on `port`. `drain` refuses new connections and resolves when the running requests have ended. */
export async function startHttpServer(app, port) {
  const openResponses = new Set();
  const httpServer = createServer((request, response) => {
    // A keep-alive connection that stays busy would otherwise prevent the shutdown.
    if (!httpServer.listening) {
      response.setHeader('Connection', 'close');
    }
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    app(request, response);
  });
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer.listen(port), 'listening').catch(error => {
    throw new Error(
      `Cannot listen on port ${port} (${error.code}); check PORT.`,
      { cause: error },
    );
  });

  async function drain() {
    for (const response of openResponses) {
      if (!response.headersSent) {
        response.setHeader('Connection', 'close');
      }
    }
    const intervalId = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    await once(httpServer.close(), 'close');
    clearInterval(intervalId);
  }
  return { httpServer, drain };
}
