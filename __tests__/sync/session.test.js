import { entriesChanged } from '../../src/redux/slices/syncSlice';
import { createStore } from '../../src/redux/store';
import { createUserServices } from '../../src/session/createUserServices';
import {
  endSession,
  expireSession,
  restoreSession,
  startSession,
} from '../../src/session/thunks';
import { createTestPlatform } from '../support/testPlatform';

const RECEIPT = { id: 'receipt', uri: 'file:///kept/receipt.pdf' };

/** Returns a device on which `signIn(userId)` starts a session whose requests are recorded in `post`. */
function createDevice() {
  const platform = createTestPlatform();
  const store = createStore(platform);
  const sessions = [];
  async function signIn(userId) {
    await store.dispatch(
      startSession({ token: `token-${sessions.length}`, user: { id: userId } }),
    );
    const post = jest.fn(async (_route, { body }) => ({ ...body, version: 1 }));
    const services = createUserServices({
      userId,
      platform,
      store,
      apiClient: { post },
    });
    sessions.push(services);
    await services.restore();
    return { ...services, post };
  }
  return { platform, store, signIn };
}

async function queueThreeCustomersAndExpire({ store, signIn }) {
  const { syncQueue, post, stop } = await signIn('layla');
  post.mockRejectedValue({ status: 401 });
  for (const id of ['a', 'b', 'c']) {
    await syncQueue.submitChange({
      resource: 'customers',
      companyId: 'company',
      record: { id },
    });
  }
  await store.dispatch(expireSession());
  stop();
}

test('writes queued before the session expired sync after the same user signs in', async () => {
  const device = createDevice();
  await queueThreeCustomersAndExpire(device);

  const { syncQueue, post } = await device.signIn('layla');
  await syncQueue.flush();

  expect(post.mock.calls.map(([, { body }]) => body.id)).toEqual([
    'a',
    'b',
    'c',
  ]);
});

test('writes queued before the session expired never sync under another user', async () => {
  const device = createDevice();
  await queueThreeCustomersAndExpire(device);

  const { syncQueue, post } = await device.signIn('omar');
  await syncQueue.flush();

  expect(post).not.toHaveBeenCalled();
  expect(device.store.getState().sync.entries).toEqual([]);
});

test("signing out clears the user's storage, also against a late response", async () => {
  const { platform, store, signIn } = createDevice();
  const { queryClient } = await signIn('layla');
  queryClient.setQueryData(['companies', 'first', 'profile', null], {
    legalName: 'Palm Studio',
  });

  await store.dispatch(endSession());
  queryClient.setQueryData(['companies', 'second', 'profile', null], {
    legalName: 'Dune Signal',
  });

  expect(await platform.storage.getAllKeys()).toEqual([]);
});

test('signing out deletes the receipts that were waiting for upload', async () => {
  const { platform, store, signIn } = createDevice();
  await signIn('layla');
  store.dispatch(entriesChanged([{ record: { receiptFile: RECEIPT } }]));

  await store.dispatch(endSession());

  expect(platform.files.remove).toHaveBeenCalledWith(RECEIPT);
});

test("a sign-in that cannot store its token does not reopen with the previous user's", async () => {
  const { platform, store, signIn } = createDevice();
  await signIn('layla');
  jest
    .spyOn(platform.tokenStore, 'setToken')
    .mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));
  await expect(
    store.dispatch(startSession({ token: 'omar-token', user: { id: 'omar' } })),
  ).rejects.toThrow('E_CRYPTO_FAILED');
  const restartedStore = createStore(platform);

  await restartedStore.dispatch(restoreSession());

  expect(restartedStore.getState().session.token).toBeNull();
});

test('a stored session that is read late does not replace a newer one', async () => {
  const { platform, store, signIn } = createDevice();
  await signIn('layla');
  let finishRead;
  platform.tokenStore.getToken = () =>
    new Promise(resolve => {
      finishRead = resolve;
    });
  const restoration = store.dispatch(restoreSession());
  await signIn('omar');

  finishRead('token-0');
  await restoration;

  expect(store.getState().session.user.id).toBe('omar');
});
