import { on, once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens the live socket of `httpServer`. Events are buffered, so a test can await them after acting. */
export async function openSocket(httpServer, options) {
  const socket = new WebSocket(
    `ws://127.0.0.1:${httpServer.address().port}/live`,
    options,
  );
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');

  async function readEvent() {
    const { value } = await messages.next();
    return JSON.parse(value[0]);
  }
  return { socket, closeCode, readEvent };
}

/** Resolves once the server has accepted the actor's token. */
export async function connectActor(httpServer, { token }, options) {
  const connection = await openSocket(httpServer, options);
  connection.socket.send(JSON.stringify({ token }));
  await connection.readEvent();
  return connection;
}
