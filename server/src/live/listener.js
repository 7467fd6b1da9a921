import pg from 'pg';
import { LIVE_CHANNEL } from './events.js';

const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Holds one LISTEN connection outside the pool, and replaces it whenever it ends. `onListening`
 * runs after each connect, because PostgreSQL keeps no notification for an absent listener.
 */
export async function startEventListener(
  { config, logger },
  { onEvent, onListening },
) {
  let client;
  let reconnectTimeoutId;
  let isStopped = false;

  const logFailure = error =>
    logger.warn({ error }, 'The LISTEN connection failed');

  function scheduleReconnect() {
    if (!isStopped) {
      clearTimeout(reconnectTimeoutId);
      reconnectTimeoutId = setTimeout(connect, RECONNECT_DELAY_MS);
    }
  }

  async function connect() {
    const nextClient = new pg.Client({
      connectionString: config.databaseUrl,
      application_name: 'marsa-live',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    client = nextClient;
    nextClient.on('error', logFailure);
    nextClient.on('end', scheduleReconnect);
    nextClient.on('notification', ({ payload }) =>
      onEvent(JSON.parse(payload)),
    );
    try {
      await nextClient.connect();
      await nextClient.query(`LISTEN ${LIVE_CHANNEL}`);
      onListening();
    } catch (error) {
      logFailure(error);
      await nextClient.end();
      scheduleReconnect();
    }
  }

  await connect();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimeoutId);
      await client.end();
    },
  };
}
