import { WebSocket, WebSocketServer } from 'ws';
import { findUserByToken } from '../auth/sessions.js';
import { startEventListener } from './listener.js';

const MAX_PAYLOAD_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 1000;
const CLOSE_CODES = {
  goingAway: 1001,
  internalError: 1011,
  unauthenticated: 4401,
};

function parseToken(data) {
  try {
    const { token } = JSON.parse(data);
    return typeof token === 'string' ? token : undefined;
  } catch {
    return undefined;
  }
}

const sendEvent = (socket, event) => socket.send(JSON.stringify(event));

/**
 * Serves the WebSocket at /live. A device's first message is `{ token }`. It then receives
 * `{ type }` events: `ready` (refetch everything), `company` with `companyId`, `notifications`
 * and `heartbeat`. The socket closes with code 4401 when its session is missing or has ended.
 */
export async function startLiveServer(
  dependencies,
  httpServer,
  { heartbeatIntervalMs = 25_000, authenticationTimeoutMs = 10_000 } = {},
) {
  const { logger } = dependencies;
  /** Each connection is `{ socket, token, isResponsive }`. */
  const connectionsByUserId = new Map();
  const listConnections = (userIds = connectionsByUserId.keys()) =>
    [...new Set(userIds)].flatMap(id => [
      ...(connectionsByUserId.get(id) ?? []),
    ]);

  /** Returns the session's user, or closes the socket. */
  async function checkSession({ socket, token }) {
    try {
      const user = token && (await findUserByToken(dependencies, token));
      if (!user) {
        socket.close(CLOSE_CODES.unauthenticated);
      }
      return user;
    } catch (error) {
      logger.warn({ error }, 'Cannot check the session of a WebSocket');
      socket.close(CLOSE_CODES.internalError);
      return undefined;
    }
  }

  async function authenticate(socket, token) {
    const connection = { socket, token, isResponsive: true };
    const user = await checkSession(connection);
    if (!user || socket.readyState !== WebSocket.OPEN) {
      return;
    }
    const connections = connectionsByUserId.get(user.id) ?? new Set();
    connectionsByUserId.set(user.id, connections.add(connection));
    socket.on('pong', () => {
      connection.isResponsive = true;
    });
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) {
        connectionsByUserId.delete(user.id);
      }
    });
    sendEvent(socket, { type: 'ready' });
  }

  function acceptSocket(socket) {
    const timeoutId = setTimeout(
      () => socket.close(CLOSE_CODES.unauthenticated),
      authenticationTimeoutMs,
    );
    socket.on('error', error => logger.debug({ error }, 'WebSocket failed'));
    socket.on('close', () => clearTimeout(timeoutId));
    socket.once('message', data => {
      clearTimeout(timeoutId);
      authenticate(socket, parseToken(data));
    });
  }

  function deliverEvent({ userIds, event }) {
    for (const connection of listConnections(userIds)) {
      if (event.type === 'signOut') {
        checkSession(connection);
      } else {
        sendEvent(connection.socket, event);
      }
    }
  }

  // One session check at a time, so that a heartbeat never takes the whole pool.
  async function sendHeartbeats() {
    for (const connection of listConnections()) {
      if (!connection.isResponsive) {
        connection.socket.terminate();
      } else if (
        connection.socket.readyState === WebSocket.OPEN &&
        (await checkSession(connection))
      ) {
        connection.isResponsive = false;
        connection.socket.ping();
        // JavaScript clients cannot observe a ping.
        sendEvent(connection.socket, { type: 'heartbeat' });
      }
    }
  }

  const listener = await startEventListener(dependencies, {
    onEvent: deliverEvent,
    onListening: () => deliverEvent({ event: { type: 'ready' } }),
  });
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/live',
    maxPayload: MAX_PAYLOAD_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  socketServer.on('connection', acceptSocket);
  const heartbeatIntervalId = setInterval(sendHeartbeats, heartbeatIntervalMs);

  return {
    async stop() {
      clearInterval(heartbeatIntervalId);
      socketServer.close();
      socketServer.clients.forEach(socket =>
        socket.close(CLOSE_CODES.goingAway),
      );
      await listener.stop();
    },
  };
}
