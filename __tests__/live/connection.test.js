import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { startLiveConnection } from '../../src/live/connection';
import { createInvalidator } from '../../src/live/invalidator';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connect() {
  const sockets = [];
  const disconnect = startLiveConnection({
    apiUrl: 'https://api.marsa.example',
    token: 'secret',
    onEvent: () => {},
    openSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  return { sockets, disconnect };
}

test('sends the token in the first message, not in the URL', () => {
  const [socket] = connect().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://api.marsa.example/live');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('reconnects within a second of a close', () => {
  const { sockets } = connect();

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('replaces a socket that has been silent for a minute', () => {
  const { sockets } = connect();

  jest.advanceTimersByTime(61000);

  expect(sockets).toHaveLength(2);
});

test('does not reconnect after disconnecting', () => {
  const { sockets, disconnect } = connect();

  disconnect();
  jest.advanceTimersByTime(120000);

  expect(sockets).toHaveLength(1);
});

test('a burst of events refetches their company twice and no other company', async () => {
  const queryClient = new QueryClient();
  const fetchCounts = { first: 0, second: 0 };
  for (const companyId of ['first', 'second']) {
    new QueryObserver(queryClient, {
      queryKey: ['companies', companyId],
      queryFn: async () => (fetchCounts[companyId] += 1),
      initialData: 0,
      staleTime: 5000,
    }).subscribe(() => {});
  }
  const { handleEvent } = createInvalidator(queryClient);

  for (let eventIndex = 0; eventIndex < 20; eventIndex += 1) {
    handleEvent({ type: 'company', companyId: 'first' });
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(fetchCounts).toEqual({ first: 2, second: 0 });
});
