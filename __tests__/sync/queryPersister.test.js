import { createQueryClient } from '../../src/session/createQueryClient';
import { createQueryPersister } from '../../src/sync/queryPersister';
import { createMemoryStorage } from '../support/testPlatform';

const getKey = (...parts) => ['companies', 'company', ...parts];
const buildList = items => ({
  pages: [{ items, nextCursor: null }],
  pageParams: [null],
});

async function startCache(storage) {
  const queryClient = createQueryClient();
  await createQueryPersister({
    queryClient,
    storage,
    keyPrefix: 'query:',
    isSessionActive: () => true,
  }).restore();
  return queryClient;
}

/** Caches each `[queryKey, data]`, and returns the cache of the next start. */
async function cacheAndRestart(queries) {
  const storage = createMemoryStorage();
  const queryClient = await startCache(storage);
  queries.forEach(([queryKey, data]) =>
    queryClient.setQueryData(queryKey, data),
  );
  return startCache(storage);
}

const countQueries = queryClient => queryClient.getQueryCache().getAll().length;

test.each([
  [['companyList'], 1],
  [getKey('profile', null), 1],
  [getKey('transactions', 'list', {}), 1],
  [getKey('invoices', 'detail', 'id'), 1],
  [getKey('customers', 'list', { search: 'fal' }), 0],
  [getKey('people', 'list', {}), 0],
  [getKey('cases', 'detail', 'id'), 0],
  [getKey('documents', 'list', {}), 0],
  [getKey('messages', 'list', {}), 0],
  [['advisor', 'threads'], 0],
  [['notifications', 'list'], 0],
])('%j leaves %i stored queries', async (queryKey, expectedCount) => {
  expect(countQueries(await cacheAndRestart([[queryKey, buildList([])]]))).toBe(
    expectedCount,
  );
});

test("stores a case's card without its person or form data", async () => {
  const queryKey = getKey('cases', 'list', { isOpen: true });
  const serviceCase = {
    id: 'id',
    stage: 'submitted',
    personName: 'Layla',
    formData: { visaType: 'investor', passportNo: 'N1234567' },
  };

  const queryClient = await cacheAndRestart([
    [queryKey, buildList([serviceCase])],
  ]);

  expect(queryClient.getQueryData(queryKey).pages[0].items).toEqual([
    { id: 'id', stage: 'submitted', formData: { visaType: 'investor' } },
  ]);
});

test("stores a deadline with its person's initials only", async () => {
  const queryKey = getKey('deadlines', null);

  const queryClient = await cacheAndRestart([
    [queryKey, { items: [{ kind: 'visa', personName: 'Layla Mansour' }] }],
  ]);

  expect(queryClient.getQueryData(queryKey).items).toEqual([
    { kind: 'visa', personName: 'LM' },
  ]);
});

test('stores four pages of a list', async () => {
  const queryKey = getKey('invoices', 'list', {});
  const list = {
    pages: Array(9).fill({ items: [], nextCursor: 'next' }),
    pageParams: Array(9).fill('next'),
  };

  const queryClient = await cacheAndRestart([[queryKey, list]]);

  expect(queryClient.getQueryData(queryKey).pages).toHaveLength(4);
});

test.each([
  ['number', 300, '', 200],
  ['total length', 30, 'x'.repeat(100000), 20],
])(
  'bounds the %s of stored queries, and keeps a draft',
  async (_bound, invoiceCount, notes, expectedCount) => {
    const draftKey = getKey('invoices', 'detail', 'draft');
    const sentInvoices = Array.from(
      { length: invoiceCount },
      (_value, index) => [
        getKey('invoices', 'detail', index),
        { status: 'sent', notes },
      ],
    );

    const queryClient = await cacheAndRestart([
      [draftKey, { status: 'draft' }],
      ...sentInvoices,
    ]);

    expect(countQueries(queryClient)).toBe(expectedCount);
    expect(queryClient.getQueryData(draftKey)).toEqual({ status: 'draft' });
  },
);

test('drops a stored query that cannot be parsed', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('query:damaged', '{');

  await startCache(storage);

  expect(await storage.getAllKeys()).toEqual([]);
});
