import { createApiClient } from '../../src/api/client';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('fails as offline when the server does not answer within 15 seconds', async () => {
  jest.useFakeTimers();
  const neverRespond = request =>
    new Promise((_resolve, reject) =>
      request.signal.addEventListener('abort', () =>
        reject(new Error('Aborted')),
      ),
    );
  jest.spyOn(global, 'fetch').mockImplementation(neverRespond);
  const client = createApiClient({
    baseUrl: 'http://localhost',
    getToken: () => null,
  });

  const outcome = client.get('/health').catch(error => error);
  await jest.advanceTimersByTimeAsync(15000);

  expect(await outcome).toMatchObject({ status: 0, code: 'offline' });
});
