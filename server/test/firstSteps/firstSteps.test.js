import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { createCase } from '../support/cases.js';
import { createDraft, createSentInvoice } from '../support/invoices.js';
import { postTransaction } from '../support/ledger.js';
import { createPerson } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const createNewOwner = () =>
  server.createOwner({ iban: null, ctRegistered: false });

async function listDoneSteps(owner) {
  const { items } = await readBody(owner.get('/first-steps'));
  return items.filter(step => step.isDone).map(step => step.name);
}

const STEP_ACTIONS = {
  invoice_details: owner =>
    readBody(owner.patch('', { iban: 'AE070331234567890123456' })),
  opening_balance: owner =>
    readBody(
      postTransaction(owner, { direction: 'income', category: 'equity' }),
    ),
  first_invoice: owner => createSentInvoice(owner),
  ct_registration: owner =>
    createCase(owner, 'ct_registration', {
      incorporationDate: '2027-04-01',
      businessDescription: 'Brand design',
      signatoryName: 'Layla Mansour',
    }),
  people: owner => createPerson(owner),
};

for (const [name, completeStep] of Object.entries(STEP_ACTIONS)) {
  test(`completes the step ${name} and no other`, async () => {
    const owner = await createNewOwner();

    await completeStep(owner);

    assert.deepEqual(await listDoneSteps(owner), [name]);
  });
}

test('does not count a draft as the first invoice', async () => {
  const owner = await createNewOwner();

  await createDraft(owner);

  assert.deepEqual(await listDoneSteps(owner), []);
});

test('lists no step after a dismissal', async () => {
  const owner = await createNewOwner();

  await owner.delete('/first-steps');

  assert.deepEqual((await owner.get('/first-steps')).body, { items: [] });
});
