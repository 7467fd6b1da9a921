import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, getEarlierDate, getLaterDate } from '@marsa/domain/dates';
import {
  getMaxAmount,
  negateAmount,
  subtractAmounts,
  sumAmounts,
} from '@marsa/domain/money';
import {
  buildBalanceSheetTable,
  buildProfitAndLossTable,
} from '@marsa/domain/reportTables';
import fc from 'fast-check';
import { getInvoice } from '../support/invoices.js';
import {
  getAccountBalances,
  getBalanceSheet,
  getCashFlow,
  getProfitAndLoss,
  listEntries,
} from '../support/ledger.js';
import {
  DAY_COUNT,
  FIRST_DATE,
  playScenario,
  scenarioArbitrary,
  STEP_NAMES,
} from '../support/scenario.js';
import { startTestServer } from '../support/testServer.js';
import {
  listVatFigures,
  listVatLines,
  REPORTING_GROUPS,
} from '../support/vatReports.js';

const SEED = 2027;
const SCENARIO_COUNT = 8;

const server = await startTestServer();

// Playing is the slow part, so every property is checked against the same companies.
const companies = [];
for (const steps of fc.sample(scenarioArbitrary, {
  seed: SEED,
  numRuns: SCENARIO_COUNT,
})) {
  const company = await playScenario(server, steps);
  companies.push({
    ...company,
    vatFigures: await listVatFigures(company.owner),
  });
}

const dateArbitrary = fc
  .nat(DAY_COUNT)
  .map(dayCount => addDays(FIRST_DATE, dayCount));
const periodArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map(dates => ({
  startDate: getEarlierDate(...dates),
  endDate: getLaterDate(...dates),
}));

async function assertProperty(arbitrary, numRuns, check) {
  for (const [index, company] of companies.entries()) {
    await fc.assert(
      fc.asyncProperty(arbitrary, value => check(company, value)),
      { seed: SEED + index, numRuns },
    );
  }
}

async function getBalance(owner, account, date) {
  return (await getAccountBalances(owner, date))[account] ?? '0.00';
}

async function assertEntriesAddUp(owner, table, dates) {
  for (const row of table
    .flatMap(section => section.rows)
    .filter(({ entries }) => entries)) {
    const { items } = await listEntries(owner, {
      ...row.entries,
      ...dates,
      limit: 100,
    });
    assert.equal(
      sumAmounts(items.map(entry => entry.amount)),
      row.amount,
      row.name,
    );
  }
}

test('the scenarios apply every kind of step', () => {
  const appliedNames = new Set(
    companies.flatMap(company => [...company.appliedStepNames]),
  );

  assert.deepEqual(appliedNames, new Set(STEP_NAMES));
});

test('the balance sheet balances on any date', () =>
  assertProperty(dateArbitrary, 15, async ({ owner }, date) => {
    const { totalAssets, totalLiabilities, totalEquity } =
      await getBalanceSheet(owner, date);

    assert.equal(totalAssets, sumAmounts([totalLiabilities, totalEquity]));
  }));

for (const [account, getShare] of [
  ['receivables', balance => getMaxAmount(balance, 0)],
  ['customer_credit', balance => getMaxAmount(negateAmount(balance), 0)],
]) {
  test(`${account} equals its part of the invoice balances`, async () => {
    for (const { owner, invoices, lastDate } of companies) {
      const currentInvoices = await Promise.all(
        invoices.map(invoice => getInvoice(owner, invoice)),
      );

      assert.equal(
        await getBalance(owner, account, lastDate),
        sumAmounts(currentInvoices.map(({ balance }) => getShare(balance))),
      );
    }
  });
}

test('cash flow equals the change in cash over any period', () =>
  assertProperty(
    periodArbitrary,
    8,
    async ({ owner }, { startDate, endDate }) => {
      const { netCashFlow } = await getCashFlow(owner, startDate, endDate);

      assert.equal(
        netCashFlow,
        subtractAmounts(
          await getBalance(owner, 'cash', endDate),
          await getBalance(owner, 'cash', addDays(startDate, -1)),
        ),
      );
    },
  ));

test('the entries add up to each profit and loss row', () =>
  assertProperty(periodArbitrary, 2, async ({ owner }, period) => {
    const report = await getProfitAndLoss(
      owner,
      period.startDate,
      period.endDate,
    );

    await assertEntriesAddUp(owner, buildProfitAndLossTable(report), period);
  }));

test('the entries add up to each balance sheet row', () =>
  assertProperty(dateArbitrary, 2, async ({ owner }, endDate) => {
    const report = await getBalanceSheet(owner, endDate);

    await assertEntriesAddUp(owner, buildBalanceSheetTable(report), {
      endDate,
    });
  }));

test('every VAT entry is in exactly one return or disclosure', async () => {
  for (const { owner, vatFigures } of companies) {
    const reportedEntries = vatFigures
      .filter(({ group }) => REPORTING_GROUPS.includes(group))
      .flatMap(({ entries }) => entries);
    const countReports = lineId =>
      reportedEntries.filter(({ id }) => id === lineId).length;

    for (const { id, counterpartId } of await listVatLines(
      server.dependencies.pool,
      owner.company.id,
    )) {
      // A line and its reversal in the same report cancel out, and neither is listed.
      const isCancelledOut =
        counterpartId !== null && countReports(counterpartId) === 0;
      assert.equal(countReports(id), isCancelledOut ? 0 : 1);
    }
  }
});

test('the entries add up to each figure of a VAT return or disclosure', () => {
  for (const { group, amount, entries } of companies.flatMap(
    company => company.vatFigures,
  )) {
    assert.equal(sumAmounts(entries.map(entry => entry.amount)), amount, group);
  }
});
