import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  advanceCase,
  changeStage,
  completeCase,
} from '../../dev/caseActions.js';
import {
  fileReturn,
  getTaxSummary,
  listTaxPeriods,
  postFilingRequest,
  requestFiling,
} from '../../dev/taxActions.js';
import { createCase, createParties } from '../support/cases.js';
import { PDF_FILE } from '../support/files.js';
import { createSentInvoice } from '../support/invoices.js';
import { createTransaction } from '../support/ledger.js';
import {
  createSale,
  createTaxYear,
  listAmountsDue,
  listTaxEntries,
} from '../support/tax.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function confirmUpdatedFigures(owner, period, serviceCase) {
  const { updatedFigures } = await getTaxSummary(owner, period);
  return owner.put(`/cases/${serviceCase.id}/snapshot`, {
    checksum: updatedFigures?.checksum ?? 'none',
  });
}

test('stores the confirmed figures in the case', async () => {
  const { owner, quarters } = await createTaxYear(server);
  await createSale(owner, '2027-02-01', 1000);

  const { formData } = await requestFiling(owner, quarters[0]);

  assert.deepEqual(formData.snapshot.boxes['1b'], {
    net: '1000.00',
    vat: '50.00',
  });
});

test('marks the period filed when its case is completed', async () => {
  const { owner, advisor, quarters } = await createTaxYear(server);

  await fileReturn({ owner, advisor }, quarters[0], PDF_FILE);

  const { status, filingReference } = await getTaxSummary(owner, quarters[0]);
  assert.deepEqual([status, filingReference], ['filed', '230020270331']);
});

test('refuses figures that changed after the owner saw them', async () => {
  const { owner, quarters } = await createTaxYear(server);
  const summary = await getTaxSummary(owner, quarters[0]);
  await createSale(owner, '2027-02-01', 1000);

  assert.equal(
    (await postFilingRequest(owner, summary)).body.code,
    'tax_figures_changed',
  );
});

test('creates one case for concurrent requests', async () => {
  const { owner, quarters } = await createTaxYear(server);
  const summary = await getTaxSummary(owner, quarters[0]);

  const responses = await Promise.all(
    [1, 2, 3].map(() => postFilingRequest(owner, summary)),
  );

  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [201, 422, 422],
  );
});

test('returns the same case for a repeated request', async () => {
  const { owner, quarters } = await createTaxYear(server);
  const summary = await getTaxSummary(owner, quarters[0]);
  const id = randomUUID();
  await readBody(postFilingRequest(owner, summary, { id }));

  assert.equal(
    (await readBody(postFilingRequest(owner, summary, { id }))).id,
    id,
  );
});

for (const [quarterIndex, expectedCode] of [
  [1, 'earlier_tax_period_open'],
  [3, 'tax_period_not_ended'],
]) {
  test(`refuses a request with ${expectedCode}`, async () => {
    const { owner, quarters } = await createTaxYear(server);

    const response = await postFilingRequest(
      owner,
      await getTaxSummary(owner, quarters[quarterIndex]),
    );

    assert.equal(response.body.code, expectedCode);
  });
}

test('leaves a historical period out of the filing order', async () => {
  const owner = await server.createOwner();
  server.setDate('2027-07-01');
  const quarters = await listTaxPeriods(owner, 'vat');

  assert.equal((await requestFiling(owner, quarters[1])).stage, 'submitted');
});

test('reports an invoice in its own quarter after a cancelled request', async () => {
  const { owner, quarters } = await createTaxYear(server);
  const serviceCase = await requestFiling(owner, quarters[0]);
  await createSentInvoice(owner, { issueDate: '2027-03-10' });
  await readBody(changeStage(owner, serviceCase, 'cancelled'));

  await requestFiling(owner, quarters[0]);

  assert.deepEqual(await listAmountsDue(owner), [
    '5.00',
    '0.00',
    '0.00',
    '0.00',
  ]);
});

test('replaces the snapshot with confirmed updated figures', async () => {
  const { owner, quarters } = await createTaxYear(server);
  const serviceCase = await requestFiling(owner, quarters[0]);
  await createSale(owner, '2027-02-01', 1000);

  const response = await confirmUpdatedFigures(owner, quarters[0], serviceCase);

  assert.equal(response.body.formData.snapshot.amountDue, '50.00');
  assert.deepEqual(await listAmountsDue(owner), [
    '50.00',
    '0.00',
    '0.00',
    '0.00',
  ]);
});

test('keeps the snapshot once the case is with the authority', async () => {
  const { owner, advisor, quarters } = await createTaxYear(server);
  const serviceCase = await requestFiling(owner, quarters[0]);
  await advanceCase(advisor, serviceCase, 'with_authority');
  await createSale(owner, '2027-02-01', 1000);

  assert.equal(
    (await confirmUpdatedFigures(owner, quarters[0], serviceCase)).body.code,
    'tax_figures_final',
  );
});

test('moves an expense dated in a filed quarter to the next return', async () => {
  const { owner, advisor, quarters } = await createTaxYear(server);
  await fileReturn({ owner, advisor }, quarters[0], PDF_FILE);

  await createTransaction(owner, {
    date: '2027-03-15',
    amount: '5250',
    vatAmount: '250',
  });

  assert.deepEqual(await listAmountsDue(owner), [
    '0.00',
    '-250.00',
    '0.00',
    '0.00',
  ]);
  assert.deepEqual(
    (await listTaxEntries(owner, quarters[1], 'late_entries')).map(
      entry => entry.date,
    ),
    ['2027-03-15'],
  );
});

test('does not report again what a later return took from a reopened quarter', async () => {
  const { owner, quarters } = await createTaxYear(server);
  await createSale(owner, '2027-02-01', 1000);
  const firstCase = await requestFiling(owner, quarters[0]);
  await createSale(owner, '2027-02-02', 200);
  await requestFiling(owner, quarters[1]);

  await readBody(changeStage(owner, firstCase, 'cancelled'));

  assert.deepEqual(await listAmountsDue(owner), [
    '50.00',
    '10.00',
    '0.00',
    '0.00',
  ]);
});

test('keeps an underpayment above 10,000 out of later returns', async () => {
  const { owner, advisor, quarters } = await createTaxYear(server);
  await fileReturn({ owner, advisor }, quarters[0], PDF_FILE);

  await createSale(owner, '2027-02-01', 200020);

  const { requiresDisclosure, unreportedVat } = await getTaxSummary(
    owner,
    quarters[0],
  );
  assert.deepEqual([requiresDisclosure, unreportedVat], [true, '10001.00']);
  assert.deepEqual(await listAmountsDue(owner), [
    '0.00',
    '0.00',
    '0.00',
    '0.00',
  ]);
});

test('makes a recorded disclosure payable', async () => {
  const { owner, advisor, quarters } = await createTaxYear(server);
  await fileReturn({ owner, advisor }, quarters[0], PDF_FILE);
  await createSale(owner, '2027-02-01', 200020);

  const summary = await readBody(
    owner.post(`/tax-periods/${quarters[0].id}/disclosures`, {
      amount: '10001.00',
    }),
  );

  assert.deepEqual(
    [summary.requiresDisclosure, summary.outstandingAmount],
    [false, '10001.00'],
  );
});

test('regenerates only the periods after the last requested one', async () => {
  const { owner, quarters } = await createTaxYear(server);
  await requestFiling(owner, quarters[0]);

  await readBody(owner.patch('', { vatPeriodEnd: '2027-11-30' }));

  assert.deepEqual(
    (await listTaxPeriods(owner, 'vat')).map(({ end }) => end),
    ['2027-03-31', '2027-05-31', '2027-08-31', '2027-11-30'],
  );
});

test('starts VAT periods when a registration case is completed', async () => {
  const { owner, advisor } = await createParties(server, {
    vatRegistered: false,
  });
  const serviceCase = await createCase(owner, 'vat_registration', {
    pastTurnover: '400000',
    expectedTurnover: '40000',
    businessDescription: 'Design',
    signatoryName: 'Layla Mansour',
  });
  const result = {
    trn: '100482130000003',
    vatRegistrationDate: '2027-06-01',
    vatPeriodEnd: '2027-09-30',
  };

  await readBody(completeCase(advisor, serviceCase, result, PDF_FILE));

  assert.deepEqual(
    (await listTaxPeriods(owner, 'vat')).map(({ start, end }) => [start, end]),
    [['2027-06-01', '2027-09-30']],
  );
});
