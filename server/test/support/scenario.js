import assert from 'node:assert/strict';
import { addDays } from '@marsa/domain/dates';
import { negateAmount, scaleAmount } from '@marsa/domain/money';
import {
  canCarryVat,
  listTaxTreatments,
  TRANSACTION_CATEGORIES,
} from '@marsa/domain/transactions';
import { calculateVatInGross } from '@marsa/domain/vat';
import fc from 'fast-check';
import {
  buildLine,
  createDraft,
  getInvoice,
  issueCreditNote,
  postPaidEvent,
  recordPayment,
  recordRefund,
  reversePayment,
  sendInvoice,
  voidInvoice,
} from './invoices.js';
import {
  deleteTransaction,
  postTransaction,
  putTransaction,
} from './ledger.js';

export const FIRST_DATE = '2027-01-01';
const DAYS_PER_STEP = 6;
const MAX_BACKDATING_DAYS = 20;

const pickRecord = (records, { index }) => records[index % records.length];
const takePercent = (amount, { percent }) => scaleAmount(amount, percent, 100);

function buildTransaction({ date, direction, category, amount, index }) {
  const treatments = [
    null,
    null,
    ...listTaxTreatments({ direction, category }),
  ];
  const taxTreatment = pickRecord(treatments, { index });
  const vatAmount = canCarryVat({ category, taxTreatment })
    ? calculateVatInGross(amount)
    : '0.00';
  return { date, direction, category, amount, vatAmount, taxTreatment };
}

async function collectBody(records, request) {
  const response = await request;
  if (response.ok) {
    records.push(response.body);
  }
  return response;
}

/** Returns a step that runs `action(state, step, record)` on one record of `state[listName]`, if it has any. */
const withRecord = (listName, action) => (state, step) => {
  const record = pickRecord(state[listName], step);
  return record && action(state, step, record);
};

const withInvoice = action =>
  withRecord('invoices', async (state, step, invoice) =>
    action(state, step, await getInvoice(state.owner, invoice)),
  );

/** A step returns its response. One that a business rule refuses changes nothing. */
const STEPS = {
  async sendInvoice({ owner, invoices }, { date, amount, vatRate }) {
    const lines = [
      buildLine({ unitPrice: amount, qty: '1.5' }),
      buildLine({ unitPrice: '10.10', vatRate }),
    ];
    const draft = await createDraft(owner, {
      issueDate: date,
      dueDate: addDays(date, 30),
      lines,
    });
    return collectBody(invoices, sendInvoice(owner, draft));
  },
  payByBank: withInvoice(({ owner, payments }, step, invoice) =>
    collectBody(
      payments,
      recordPayment(owner, invoice, {
        date: step.date,
        amount: takePercent(invoice.balance, step),
      }),
    ),
  ),
  payByCard: withInvoice(({ server }, step, invoice) =>
    postPaidEvent(server, invoice, takePercent(invoice.total, step)),
  ),
  reversePayment: withRecord('payments', ({ owner }, _step, payment) =>
    reversePayment(owner, payment),
  ),
  issueCreditNote: withInvoice(({ owner }, step, invoice) =>
    issueCreditNote(owner, invoice, {
      date: step.date,
      lineNet: takePercent(invoice.lines[0].lineNet, step),
    }),
  ),
  refund: withInvoice(({ owner }, step, invoice) =>
    recordRefund(owner, invoice, {
      date: step.date,
      amount: takePercent(negateAmount(invoice.balance), step),
    }),
  ),
  voidInvoice: withRecord('invoices', ({ owner }, _step, invoice) =>
    voidInvoice(owner, invoice, {}),
  ),
  addTransaction: ({ owner, transactions }, step) =>
    collectBody(transactions, postTransaction(owner, buildTransaction(step))),
  editTransaction: withRecord(
    'transactions',
    async ({ owner }, step, transaction) => {
      const response = await putTransaction(
        owner,
        transaction,
        buildTransaction(step),
      );
      if (response.ok) {
        transaction.version = response.body.version;
      }
      return response;
    },
  ),
  deleteTransaction: withRecord(
    'transactions',
    ({ owner }, _step, transaction) => deleteTransaction(owner, transaction),
  ),
};

export const STEP_NAMES = Object.keys(STEPS);

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...STEP_NAMES,
    'sendInvoice',
    'addTransaction',
    'payByBank',
    'refund',
  ),
  index: fc.nat(11),
  backdatingDays: fc.nat(MAX_BACKDATING_DAYS),
  amount: fc
    .integer({ min: 100, max: 5000000 })
    .map(fils => scaleAmount(fils, 1, 100)),
  percent: fc.constantFrom(33, 50, 100),
  vatRate: fc.constantFrom('5', '0', 'exempt'),
  direction: fc.constantFrom('income', 'expense'),
  category: fc.constantFrom(...TRANSACTION_CATEGORIES),
});

export const scenarioArbitrary = fc.array(stepArbitrary, {
  minLength: 20,
  maxLength: 30,
});

/**
 * Plays `steps` for a new company through the API, advancing the clock between them.
 * Returns its `owner`, its `invoices`, the `lastDate`, and the names of the steps that the API accepted.
 */
export async function playScenario(server, steps) {
  const state = {
    server,
    owner: await server.createOwner(),
    invoices: [],
    payments: [],
    transactions: [],
  };
  const appliedStepNames = new Set();
  let currentDate = addDays(FIRST_DATE, MAX_BACKDATING_DAYS);
  for (const step of steps) {
    currentDate = addDays(currentDate, DAYS_PER_STEP);
    server.setDate(currentDate);
    const response = await STEPS[step.name](state, {
      ...step,
      date: addDays(currentDate, -step.backdatingDays),
    });
    assert.ok(!response || response.status < 500, response?.text);
    if (response?.ok) {
      appliedStepNames.add(step.name);
    }
  }
  return {
    owner: state.owner,
    invoices: state.invoices,
    lastDate: currentDate,
    appliedStepNames,
  };
}
