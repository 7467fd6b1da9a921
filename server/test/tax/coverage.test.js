import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumAmounts } from '@marsa/domain/money';
import { requiresDisclosure, sumVatTotals } from '@marsa/domain/vatReturn';
import fc from 'fast-check';
import { changeStage } from '../../dev/caseActions.js';
import { getTaxSummary, postFilingRequest } from '../../dev/taxActions.js';
import { createSentInvoice } from '../support/invoices.js';
import { createTransaction } from '../support/ledger.js';
import { createSale, createTaxYear, listTaxEntries } from '../support/tax.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const MAX_STEP_COUNT = 22;

const pickLast = (records, index) => records.at(-1 - (index % records.length));

/** A step that a business rule refuses changes nothing, which is part of the scenario. */
const STEPS = {
  async sale({ owner, transactions }, { date, net }) {
    transactions.push(await createSale(owner, date, net));
  },
  async expense({ owner, transactions }, { date, net }) {
    transactions.push(
      await createTransaction(owner, {
        date,
        amount: String(net + net / 20),
        vatAmount: String(net / 20),
      }),
    );
  },
  async invoice({ owner, invoices }, { date, net }) {
    invoices.push(
      await createSentInvoice(owner, {
        issueDate: date,
        unitPrice: String(net),
      }),
    );
  },
  async voidInvoice({ owner, invoices }, { index }) {
    return (
      invoices.length > 0 &&
      owner.post(`/invoices/${pickLast(invoices, index).id}/void`, {
        reason: 'Cancelled',
      })
    );
  },
  async moveTransaction({ owner, transactions }, { index, date }) {
    const transaction = pickLast(transactions, index);
    return (
      transaction &&
      owner.put(`/transactions/${transaction.id}`, { ...transaction, date })
    );
  },
  async deleteTransaction({ owner, transactions }, { index }) {
    return (
      transactions.length > 0 &&
      owner.delete(`/transactions/${pickLast(transactions, index).id}`)
    );
  },
  request: ({ owner }, { summary }) => postFilingRequest(owner, summary),
  cancel: ({ owner }, { summary }) =>
    summary.caseId && changeStage(owner, { id: summary.caseId }, 'cancelled'),
  reconfirm: ({ owner }, { summary }) =>
    summary.updatedFigures &&
    owner.put(`/cases/${summary.caseId}/snapshot`, {
      checksum: summary.updatedFigures.checksum,
    }),
  fileElsewhere: ({ owner }, { summary }) =>
    owner.put(`/tax-periods/${summary.id}/filed-elsewhere`),
  reopen: ({ owner }, { summary }) =>
    owner.delete(`/tax-periods/${summary.id}/filed-elsewhere`),
  disclose: ({ owner }, { summary }) =>
    owner.post(`/tax-periods/${summary.id}/disclosures`, {
      amount: summary.unreportedVat ?? '0.00',
    }),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS),
    'sale',
    'invoice',
    'request',
    'request',
    'fileElsewhere',
  ),
  index: fc.constantFrom(0, 0, 1, 2),
  date: fc.constantFrom('2027-01-01', '2027-03-31', '2027-04-01', '2027-09-30'),
});

/** Random steps rarely reach a reconfirmation or a recorded disclosure. */
const CORRECTION_SCENARIO = [
  { name: 'request', index: 0 },
  { name: 'sale', index: 0, date: '2027-03-31' },
  { name: 'reconfirm', index: 0 },
  { name: 'fileElsewhere', index: 1 },
  { name: 'sale', index: 1, date: '2027-04-01' },
  { name: 'disclose', index: 1 },
  { name: 'expense', index: 1, date: '2027-04-01' },
];

async function playSteps(steps) {
  const state = {
    ...(await createTaxYear(server)),
    transactions: [],
    invoices: [],
  };
  for (const [stepIndex, step] of steps.entries()) {
    const summary = await getTaxSummary(
      state.owner,
      state.quarters[step.index],
    );
    // Distinct powers of two, so that no set of different entries sums to zero.
    const net = 20 * 2 ** (MAX_STEP_COUNT - stepIndex);
    const response = await STEPS[step.name](state, { ...step, summary, net });
    assert.ok(!(response?.status >= 500), response?.text);
  }
  return state;
}

/** Returns the VAT total and the VAT lines of every return and disclosure. */
async function listReports({ owner, quarters }) {
  const reports = [];
  for (const period of quarters) {
    const summary = await getTaxSummary(owner, period);
    const listLines = group => listTaxEntries(owner, period, group);
    reports.push(
      { total: summary.boxes['1b'].vat, lines: await listLines('sales_vat') },
      { total: summary.boxes[9].vat, lines: await listLines('purchases_vat') },
      { total: summary.disclosedVat, lines: await listLines('disclosed') },
    );
    if (
      summary.unreportedVat !== null &&
      requiresDisclosure(
        sumVatTotals([{ standardSalesVat: summary.unreportedVat }]),
      )
    ) {
      reports.push({
        total: summary.unreportedVat,
        lines: await listLines('unreported'),
      });
    }
  }
  return reports;
}

/** Lists the VAT lines, each with the id of its reversal or of the line that it reverses. */
async function listVatLines(companyId) {
  const { rows } = await server.dependencies.pool.query(
    `SELECT line.id::text, counterpart.id::text AS "counterpartId"
     FROM journal_lines AS line
     JOIN journal_entries AS entry ON entry.id = line.entry_id
     LEFT JOIN journal_entries AS reversal ON reversal.reversed_entry_id = entry.id
     LEFT JOIN journal_lines AS counterpart
       ON counterpart.entry_id = coalesce(entry.reversed_entry_id, reversal.id) AND counterpart.account = 'vat'
     WHERE line.company_id = $1 AND line.account = 'vat'`,
    [companyId],
  );
  return rows;
}

test('reports every VAT entry in exactly one return or disclosure', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 18, maxLength: MAX_STEP_COUNT }),
    async steps => {
      const state = await playSteps(steps);

      const reports = await listReports(state);

      const reportedIds = reports.flatMap(({ lines }) =>
        lines.map(line => line.id),
      );
      const countReports = lineId =>
        reportedIds.filter(id => id === lineId).length;
      for (const { id, counterpartId } of await listVatLines(
        state.owner.company.id,
      )) {
        // A line and its reversal in the same report cancel out, and neither is listed.
        const isCancelledOut =
          counterpartId !== null && countReports(counterpartId) === 0;
        assert.equal(countReports(id), isCancelledOut ? 0 : 1);
      }
      for (const { total, lines } of reports) {
        assert.equal(sumAmounts(lines.map(line => line.amount)), total);
      }
    },
  );
  await fc.assert(property, {
    seed: 201,
    numRuns: 8,
    endOnFailure: true,
    examples: [[CORRECTION_SCENARIO]],
  });
});
