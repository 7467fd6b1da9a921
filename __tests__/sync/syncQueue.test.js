import { ApiError, createOfflineError } from '../../src/api/client';
import { getPendingRecord } from '../../src/sync/entries';
import { createSyncQueue } from '../../src/sync/syncQueue';
import { createMemoryStorage } from '../support/testPlatform';

const createRefusal = (code, status = 422) =>
  new ApiError({ status, code, message: code });

const runningQueues = [];
afterEach(() => runningQueues.splice(0).forEach(queue => queue.cancelRetry()));

/** `sendEntry` accepts everything until a test changes it. Passing the same `storage` again is a restart. */
function createHarness({
  isOnline = false,
  storage = createMemoryStorage(),
} = {}) {
  const harness = { isOnline, storage, entries: [] };
  harness.sendEntry = jest.fn(async ({ record }) => ({
    ...record,
    version: (record.version ?? 0) + 1,
  }));
  const queue = createSyncQueue({
    storage,
    storageKey: 'queue',
    isOnline: () => harness.isOnline,
    isSessionActive: () => true,
    sendEntry: harness.sendEntry,
    onChange: entries => Object.assign(harness, { entries }),
    onPauseChange: () => {},
    onSynced: () => {},
    onRemoved: () => {},
  });
  runningQueues.push(queue);
  return Object.assign(harness, {
    queue,
    save: (record, options) =>
      queue.submitChange({
        resource: 'invoices',
        companyId: 'company',
        record,
        ...options,
      }),
    reconnect() {
      harness.isOnline = true;
      return queue.flush();
    },
    listSent: () =>
      harness.sendEntry.mock.calls.map(([{ operation, record }]) => ({
        operation,
        ...record,
      })),
  });
}

test('merges unsent edits of a new record into one creation', async () => {
  const { save, reconnect, listSent } = createHarness();
  await save({ id: 'a', total: '1.00' });
  await save({ id: 'a', total: '2.00', version: 1 });

  await reconnect();

  expect(listSent()).toEqual([{ operation: 'create', id: 'a', total: '2.00' }]);
});

test('sends nothing for a record that was created and deleted offline', async () => {
  const { save, reconnect, listSent } = createHarness();
  await save({ id: 'a' });
  await save({ id: 'a', version: 1 }, { isDeletion: true });

  await reconnect();

  expect(listSent()).toEqual([]);
});

test('repeats an unanswered creation unchanged, then sends the later edit', async () => {
  const harness = createHarness({ isOnline: true });
  harness.sendEntry.mockRejectedValueOnce(createOfflineError('timeout'));
  await harness.save({ id: 'a', total: '1.00' });

  await harness.save({ id: 'a', total: '2.00', version: 1 });

  expect(harness.listSent().slice(1)).toEqual([
    { operation: 'create', id: 'a', total: '1.00' },
    { operation: 'update', id: 'a', total: '2.00', version: 1 },
  ]);
});

test('tries the later edit when the repeated creation is refused', async () => {
  const harness = createHarness({ isOnline: true });
  harness.sendEntry
    .mockRejectedValueOnce(createOfflineError('timeout'))
    .mockRejectedValueOnce(createRefusal('invalid'));
  await harness.save({ id: 'a', total: 'wrong' });

  await harness.save({ id: 'a', total: '2.00', version: 1 });

  expect(harness.listSent().at(-1)).toEqual({
    operation: 'create',
    id: 'a',
    total: '2.00',
  });
  expect(harness.entries).toEqual([]);
});

test.each([401, 429, 500])(
  'a %i pauses the queue and keeps its order',
  async status => {
    const harness = createHarness();
    await harness.save({ id: 'a' });
    await harness.save({ id: 'b' });
    harness.sendEntry.mockRejectedValueOnce(createRefusal('failure', status));

    await harness.reconnect();
    await harness.queue.flush();

    expect(harness.listSent().map(({ id }) => id)).toEqual(['a', 'a', 'b']);
  },
);

test('a refused customer holds its draft and nothing else', async () => {
  const harness = createHarness();
  await harness.save({ id: 'customer' }, { resource: 'customers' });
  await harness.save({ id: 'draft', customerId: 'customer' });
  await harness.save({ id: 'expense' }, { resource: 'transactions' });
  harness.sendEntry.mockRejectedValueOnce(createRefusal('invalid'));

  await harness.reconnect();

  expect(harness.entries.map(({ record }) => record.id)).toEqual([
    'customer',
    'draft',
  ]);
});

test('a draft waits for a customer that was queued after it', async () => {
  const { save, reconnect, listSent } = createHarness();
  await save({ id: 'draft', customerId: 'old' });
  await save({ id: 'new' }, { resource: 'customers' });
  await save({ id: 'draft', customerId: 'new', version: 1 });

  await reconnect();

  expect(listSent().map(({ id }) => id)).toEqual(['new', 'draft']);
});

test.each([
  ['validation_failed', 0],
  ['version_conflict', 1],
  ['invoice_not_draft', 1],
  ['not_found', 1],
])(
  'an online edit refused with %s leaves %i entries',
  async (code, expectedCount) => {
    const harness = createHarness({ isOnline: true });
    harness.sendEntry.mockRejectedValueOnce(createRefusal(code));

    await expect(harness.save({ id: 'a', version: 1 })).rejects.toMatchObject({
      code,
    });

    expect(harness.entries).toHaveLength(expectedCount);
  },
);

test('corrects a record whose file alone was refused with an update', async () => {
  const harness = createHarness();
  await harness.save({ id: 'a', amount: '1.00' });
  harness.sendEntry.mockRejectedValueOnce(
    Object.assign(createRefusal('file_empty'), { savedRecord: { version: 1 } }),
  );
  await harness.reconnect();

  await harness.save({ id: 'a', amount: '2.00' });

  expect(harness.listSent().at(-1)).toEqual({
    operation: 'update',
    id: 'a',
    amount: '2.00',
    version: 1,
  });
});

test('drafts follow a customer that is saved as new', async () => {
  const harness = createHarness();
  await harness.save({ id: 'deleted', version: 3 }, { resource: 'customers' });
  await harness.save({ id: 'draft', customerId: 'deleted' });
  harness.sendEntry
    .mockRejectedValueOnce(createRefusal('not_found', 404))
    .mockRejectedValueOnce(createRefusal('invalid'));
  await harness.reconnect();

  await harness.queue.recreate(harness.entries[0].id);
  await harness.queue.flush();

  const [customer, draft] = harness.listSent().slice(2);
  expect([customer.operation, draft.customerId]).toEqual([
    'create',
    customer.id,
  ]);
});

test('a save does not wait for a hanging request once the app is offline', async () => {
  const harness = createHarness({ isOnline: true });
  await new Promise(resolve => {
    harness.sendEntry.mockImplementationOnce(
      () => new Promise(() => resolve()),
    );
    harness.save({ id: 'a' });
  });
  harness.isOnline = false;

  await expect(harness.save({ id: 'b' })).resolves.toMatchObject({
    isSynced: false,
  });
});

test('a save fails when storage does', async () => {
  const { save, storage } = createHarness();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(save({ id: 'a' })).rejects.toThrow('Disk full');
});

test('a failed read at start does not overwrite the stored entries', async () => {
  const { save, storage } = createHarness();
  await save({ id: 'a' });
  jest
    .spyOn(storage, 'getItem')
    .mockRejectedValueOnce(new Error('Storage is locked'));
  const restarted = createHarness({ storage });
  await expect(restarted.queue.restore()).rejects.toThrow('Storage is locked');

  await restarted.save({ id: 'b' });

  expect(restarted.entries.map(({ record }) => record.id)).toEqual(['a', 'b']);
});

test('a conflicting change keeps the version that its user saw', async () => {
  const harness = createHarness();
  await harness.save({ id: 'a', version: 1 });
  harness.sendEntry.mockRejectedValueOnce(
    createRefusal('version_conflict', 409),
  );

  await harness.reconnect();

  expect(getPendingRecord(harness.entries[0]).version).toBe(1);
});
