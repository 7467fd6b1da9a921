import assert from 'node:assert/strict';
import { addDays, getLaterDate } from '@marsa/domain/dates';
import { scaleAmount } from '@marsa/domain/money';
import { TRANSACTION_CATEGORIES } from '@marsa/domain/transactions';
import fc from 'fast-check';
import { createParties } from './cases.js';
import { BOOK_STEPS } from './scenario/bookSteps.js';
import { FILING_STEPS } from './scenario/filingSteps.js';

export const FIRST_DATE = '2027-01-01';
export const DAY_COUNT = 420;
const STEP_COUNT = 60;
const DAYS_PER_STEP = DAY_COUNT / STEP_COUNT;

/** A step returns its response, or undefined when it has no record to act on. A business rule may refuse it. */
const STEPS = { ...BOOK_STEPS, ...FILING_STEPS };

export const STEP_NAMES = Object.keys(STEPS);

const FREQUENT_STEP_NAMES = [
  'sendInvoice',
  'sendInvoice',
  'addTransaction',
  'addTransaction',
  'addTransaction',
  'issueCreditNote',
  'payByBank',
  'refund',
  'requestFiling',
];

const stepArbitrary = fc.record({
  name: fc.constantFrom(...STEP_NAMES, ...FREQUENT_STEP_NAMES),
  index: fc.nat(11),
  // The longer range reaches filed quarters, and the larger amounts need a disclosure there.
  backdatingDays: fc.oneof(fc.nat(20), fc.nat(180)),
  amount: fc
    .oneof(
      fc.integer({ min: 100, max: 5000000 }),
      fc.integer({ min: 20000000, max: 60000000 }),
    )
    .map(fils => scaleAmount(fils, 1, 100)),
  percent: fc.constantFrom(33, 50, 100),
  vatRate: fc.constantFrom('5', '0', 'exempt'),
  direction: fc.constantFrom('income', 'expense'),
  category: fc.constantFrom(...TRANSACTION_CATEGORIES),
});

export const scenarioArbitrary = fc.array(fc.noBias(stepArbitrary), {
  minLength: STEP_COUNT,
  maxLength: STEP_COUNT,
});

/**
 * Plays `steps` for a new company through the API, advancing the clock between them.
 * Returns its `owner`, its `invoices`, the `lastDate`, and the names of the steps that the API accepted.
 */
export async function playScenario(server, steps) {
  let currentDate = FIRST_DATE;
  server.setDate(currentDate);
  const state = {
    server,
    ...(await createParties(server)),
    invoices: [],
    payments: [],
    transactions: [],
  };
  const appliedStepNames = new Set();
  for (const step of steps) {
    currentDate = addDays(currentDate, DAYS_PER_STEP);
    server.setDate(currentDate);
    const response = await STEPS[step.name](state, {
      ...step,
      currentDate,
      date: getLaterDate(
        FIRST_DATE,
        addDays(currentDate, -step.backdatingDays),
      ),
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
