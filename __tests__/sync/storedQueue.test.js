import { createStore } from '../../src/redux/store';
import { createUserServices } from '../../src/session/createUserServices';
import { startSession } from '../../src/session/thunks';
import { createTestPlatform } from '../support/testPlatform';

// Phones hold queues in this form across app updates. A new format must migrate it, so this text never changes.
const STORAGE_KEY = 'user:layla:syncQueue';
const VERSION_1_QUEUE = `{"formatVersion":1,"entries":[
  {"id":"entry-1","resource":"customers","companyId":"palm","operation":"create","isAttempted":true,
   "record":{"id":"oasis","name":"Oasis Dental","email":"accounts@oasis.example","address":"Dubai"}},
  {"id":"entry-2","resource":"invoices","companyId":"palm","operation":"update","isAttempted":false,"isMerged":true,
   "record":{"id":"draft","version":3,"customerId":"oasis","issueDate":"2027-01-04","dueDate":"2027-02-03",
     "lines":[{"description":"Site survey","qty":"1","unitPrice":"200.00","vatRate":"5"}]}},
  {"id":"entry-3","resource":"transactions","companyId":"palm","operation":"create","isAttempted":false,
   "record":{"id":"rent","direction":"expense","category":"rent","date":"2027-01-05","amount":"100.00",
     "receiptFile":{"id":"receipt","uri":"file:///kept-files/1.pdf","name":"rent.pdf","mime":"application/pdf","sizeBytes":5}}},
  {"id":"entry-4","resource":"transactions","companyId":"palm","operation":"delete","isAttempted":false,
   "record":{"id":"taxi","version":2}},
  {"id":"entry-5","resource":"customers","companyId":"palm","operation":"update","isAttempted":false,
   "record":{"id":"falcon","version":1,"name":"Falcon Events"},
   "error":{"status":409,"code":"version_conflict","fields":{}}}
]}`;

/** Opens VERSION_1_QUEUE and sends it. Returns each request as `{ method, ...options }`, and the entries left. */
async function syncStoredQueue() {
  const platform = createTestPlatform();
  await platform.storage.setItem(STORAGE_KEY, VERSION_1_QUEUE);
  const store = createStore(platform);
  await store.dispatch(startSession({ token: 'token', user: { id: 'layla' } }));
  const requests = [];
  const bindMethod = method => async (_route, options) => {
    requests.push({ method, ...options });
    return options.body && { ...options.body, version: 1 };
  };
  const apiClient = Object.fromEntries(
    ['post', 'put', 'delete', 'upload'].map(method => [
      method,
      bindMethod(method),
    ]),
  );
  const services = createUserServices({
    userId: 'layla',
    platform,
    store,
    apiClient,
  });
  await services.restore();
  await services.syncQueue.flush();
  services.stop();
  return { requests, entries: store.getState().sync.entries };
}

test('sends the changes of a version 1 queue in order', async () => {
  const { requests } = await syncStoredQueue();

  expect(requests).toMatchObject([
    {
      method: 'post',
      path: { companyId: 'palm' },
      body: { id: 'oasis', name: 'Oasis Dental' },
    },
    { method: 'put', body: { version: 3, lines: [{ unitPrice: '200.00' }] } },
    { method: 'post', body: { id: 'rent', amount: '100.00' } },
    { method: 'upload', file: { uri: 'file:///kept-files/1.pdf' } },
    { method: 'delete', query: { version: 2 } },
  ]);
});

test('keeps the refused change of a version 1 queue', async () => {
  const { entries } = await syncStoredQueue();

  expect(entries).toMatchObject([
    { record: { name: 'Falcon Events' }, error: { code: 'version_conflict' } },
  ]);
});
