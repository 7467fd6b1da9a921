import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../src/platform/crashReporter';

const SETTINGS = {
  dsn: 'https://key@sentry.example/1',
  release: 'marsa@1.0.0',
};

// In development the SDK asks Metro to symbolicate each stack.
global.__DEV__ = false;

let fetchSpy;
beforeEach(() => {
  fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockClear()
    .mockResolvedValue(new Response(''));
});
afterEach(() => Sentry.close());

/** Reports an error through the real SDK, and returns the items of every envelope that it posted. */
async function listSentItems(crashReporter) {
  crashReporter.reportError(new TypeError('lines is undefined'));
  await Sentry.flush();
  return fetchSpy.mock.calls.flatMap(([, { body }]) =>
    body
      .split('\n')
      .slice(2)
      .map(line => JSON.parse(line)),
  );
}

test('sends nothing without a DSN', async () => {
  expect(await listSentItems(createCrashReporter({}))).toEqual([]);
});

test('sends only the error, its stack and the user id', async () => {
  const crashReporter = createCrashReporter(SETTINGS);
  Sentry.setUser({ id: 'user-1', email: 'layla@example.com' });
  Sentry.setContext('person', { passportNo: 'N1234567' });
  Sentry.setExtra('invoice', { total: '260.00' });
  Sentry.addBreadcrumb({ message: 'GET /invoices?search=Noor' });

  expect(await listSentItems(crashReporter)).toEqual([
    {
      exception: {
        values: [
          {
            type: 'TypeError',
            value: 'lines is undefined',
            stacktrace: { frames: expect.any(Array) },
          },
        ],
      },
      user: { id: 'user-1' },
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      level: 'error',
      platform: 'javascript',
      release: 'marsa@1.0.0',
      sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    },
  ]);
});

test('sends no user after signing out', async () => {
  const crashReporter = createCrashReporter(SETTINGS);
  crashReporter.setUserId('user-1');
  crashReporter.setUserId(null);

  const [event] = await listSentItems(crashReporter);

  expect(event).not.toHaveProperty('user');
});

test('keeps reporting while Sentry is unreachable', async () => {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

  expect(await listSentItems(createCrashReporter(SETTINGS))).toHaveLength(1);
});
