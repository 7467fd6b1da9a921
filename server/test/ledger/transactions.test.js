import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSentInvoice, postPaidEvent } from '../support/invoices.js';
import {
  createTransaction,
  deleteTransaction,
  getAccountBalances,
  getProfitAndLoss,
  listTransactions,
  postTransaction,
  putTransaction,
} from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createPaymentTransaction(owner) {
  await postPaidEvent(server, await createSentInvoice(owner), '105.00');
  return (await listTransactions(owner))[0];
}

test('moves the cost to the new month when the date is edited', async () => {
  const owner = await server.createOwner();
  const transaction = await createTransaction(owner, { date: '2027-04-15' });

  await putTransaction(owner, transaction, {
    date: '2027-05-15',
    amount: '450',
  });

  const { months } = await getProfitAndLoss(owner, '2027-04-01', '2027-06-30');
  assert.deepEqual(
    months.map(month => month.totalCosts),
    ['0.00', '450.00', '0.00'],
  );
});

test('posts nothing for an edit of the description', async () => {
  const owner = await server.createOwner();
  const transaction = await createTransaction(owner, { vatAmount: '19.05' });

  await putTransaction(owner, transaction, { description: 'May rent' });

  const { rowCount } = await server.dependencies.pool.query(
    'SELECT 1 FROM journal_entries WHERE transaction_id = $1',
    [transaction.id],
  );
  assert.equal(rowCount, 1);
});

test('applies a repeated edit once', async () => {
  const owner = await server.createOwner();
  const transaction = await createTransaction(owner);
  await putTransaction(owner, transaction, { amount: '450' });

  const response = await putTransaction(owner, transaction, { amount: '450' });

  assert.equal(response.body.version, 2);
});

test('rejects an edit of a stale version', async () => {
  const owner = await server.createOwner();
  const transaction = await createTransaction(owner);
  await putTransaction(owner, transaction, { amount: '450' });

  const response = await putTransaction(owner, transaction, { amount: '500' });

  assert.equal(response.status, 409);
});

test('reverses a deletion on the original date, once', async () => {
  const owner = await server.createOwner();
  const transaction = await createTransaction(owner, { date: '2027-04-15' });
  await deleteTransaction(owner, transaction);

  const response = await deleteTransaction(owner, transaction);

  assert.equal(response.status, 204);
  assert.deepEqual(await getAccountBalances(owner, '2027-04-15'), {});
});

test('does not restore a deleted transaction when its creation is repeated', async () => {
  const owner = await server.createOwner();
  const transaction = await createTransaction(owner);
  await deleteTransaction(owner, transaction);

  await postTransaction(owner, { id: transaction.id });

  assert.deepEqual(await listTransactions(owner), []);
});

test("rejects an edit of an invoice payment's transaction", async () => {
  const owner = await server.createOwner();

  const response = await putTransaction(
    owner,
    await createPaymentTransaction(owner),
    { amount: '1' },
  );

  assert.equal(response.body.code, 'transaction_not_manual');
});

test("rejects the deletion of an invoice payment's transaction", async () => {
  const owner = await server.createOwner();

  const response = await deleteTransaction(
    owner,
    await createPaymentTransaction(owner),
  );

  assert.equal(response.body.code, 'transaction_not_manual');
});

for (const [query, expectedDescriptions] of [
  [{ search: 'STUDIO' }, ['Studio rent']],
  [{ search: 'telecom' }, ['100% fibre']],
  [{ search: 'UD' }, ['Studio rent']],
  [{ search: '%' }, ['100% fibre']],
  [{ search: '٦٬٣٠٠' }, ['Studio rent']],
  [{ category: 'rent' }, ['Studio rent']],
  [{ startDate: '2027-05-16' }, ['100% fibre']],
  [{ direction: 'income' }, []],
]) {
  test(`filters the ledger by ${JSON.stringify(query)}`, async () => {
    const owner = await server.createOwner();
    await createTransaction(owner, {
      description: 'Studio rent',
      amount: '6300',
    });
    await createTransaction(owner, {
      date: '2027-05-16',
      category: 'other_expense',
      description: '100% fibre',
      counterparty: 'Gulf Telecom',
    });

    const transactions = await listTransactions(owner, query);

    assert.deepEqual(
      transactions.map(({ description }) => description),
      expectedDescriptions,
    );
  });
}
