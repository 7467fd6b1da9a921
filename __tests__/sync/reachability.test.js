import { createServices } from '../../src/session/createServices';
import { createPhone } from '../support/renderApp';

test.each([
  [502, undefined, false],
  [503, { code: 'file_store_unavailable' }, true],
  [500, undefined, true],
])(
  'after status %i with body %j, isOnline is %s',
  async (status, body, expectedIsOnline) => {
    const { server, platform } = await createPhone();
    const { apiClient, store } = await createServices(platform);
    server.overrides.set('listCompanies', () => [status, body]);

    await expect(apiClient.get('/companies')).rejects.toThrow(
      `returned ${status}`,
    );

    expect(store.getState().sync.isOnline).toBe(expectedIsOnline);
  },
);
