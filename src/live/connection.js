const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30000;
// The server sends a heartbeat every 25 seconds.
const SILENCE_TIMEOUT_MS = 60000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Keeps the live socket open, reconnecting with a backoff, until the returned function is called. */
export function startLiveConnection({
  openSocket,
  apiUrl,
  token,
  onEvent,
  onUnauthenticated,
}) {
  let socket;
  let timeoutId;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function replaceTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timeoutId);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function scheduleReconnect() {
    disconnect();
    // The jitter keeps devices from all returning at once after a server restart.
    replaceTimeout(connect, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connect() {
    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    replaceTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      replaceTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        onUnauthenticated();
      }
    };
  }

  connect();
  return disconnect;
}
