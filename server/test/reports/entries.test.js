import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../src/database/query.js';
import { listEntries as queryEntries } from '../../src/ledger/entries.js';
import { createSentInvoice } from '../support/invoices.js';
import {
  createTransaction,
  deleteTransaction,
  listEntries,
  putTransaction,
} from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const RENT_QUERY = { account: 'rent', endDate: '2027-06-30' };
const listAmounts = page => page.items.map(entry => entry.amount);

test('names the invoice behind a revenue entry', async () => {
  const owner = await server.createOwner();
  await createSentInvoice(owner);

  const { items } = await listEntries(owner, {
    account: 'revenue',
    side: 'credit',
    endDate: '2027-06-30',
  });

  assert.deepEqual(
    items.map(entry => [entry.invoiceNumber, entry.counterparty, entry.amount]),
    [['INV-0001', 'Falcon Events', '100.00']],
  );
});

test('lists an edited transaction once and a deleted one not at all', async () => {
  const owner = await server.createOwner();
  await putTransaction(owner, await createTransaction(owner), {
    amount: '450',
  });
  await deleteTransaction(owner, await createTransaction(owner));

  const page = await listEntries(owner, RENT_QUERY);

  assert.deepEqual([listAmounts(page), page.total], [['450.00'], '450.00']);
});

test('lists a reversal whose original does not match the condition', async () => {
  const owner = await server.createOwner();
  await deleteTransaction(owner, await createTransaction(owner));

  const page = await queryEntries(server.dependencies.pool, owner.company.id, {
    condition: sql`account = 'rent' AND amount < 0`,
    limit: 10,
  });

  assert.deepEqual(listAmounts(page), ['-400.00']);
});

test('pages through the entries of one day', async () => {
  const owner = await server.createOwner();
  for (const amount of ['1', '2', '3']) {
    await createTransaction(owner, { amount });
  }
  const { nextCursor } = await listEntries(owner, { ...RENT_QUERY, limit: 2 });

  const page = await listEntries(owner, { ...RENT_QUERY, cursor: nextCursor });

  assert.deepEqual(listAmounts(page), ['1.00']);
});
