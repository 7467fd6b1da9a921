import { readBody } from '../../dev/actors.js';
import { getTaxSummary, listTaxPeriods } from '../../dev/taxActions.js';
import { createParties } from './cases.js';
import { createTransaction } from './ledger.js';

export async function listTaxEntries(owner, period, group) {
  return (
    await readBody(
      owner
        .get(`/tax-periods/${period.id}/entries`)
        .query({ group, limit: 100 }),
    )
  ).items;
}

export const markFiledElsewhere = (owner, period) =>
  readBody(owner.put(`/tax-periods/${period.id}/filed-elsewhere`));

export const postTaxPayment = (owner, period, fields) =>
  owner.post(`/tax-periods/${period.id}/payments`, {
    date: '2027-06-01',
    ...fields,
  });

/** Records a sale of `net` dirhams plus 5%. `net` is a multiple of 20. */
export function createSale(owner, date, net) {
  return createTransaction(owner, {
    date,
    direction: 'income',
    category: 'revenue',
    amount: String(net + net / 20),
    vatAmount: String(net / 20),
  });
}

export async function createTaxPayment(owner) {
  await createSale(owner, '2027-02-01', 1000);
  const [period] = await listTaxPeriods(owner, 'vat');
  await markFiledElsewhere(owner, period);
  return (await readBody(postTaxPayment(owner, period, { amount: '50' })))
    .payments[0];
}

/** Adds a company on 2027-01-01, then moves the clock into the fourth quarter. */
export async function createTaxYear(server) {
  server.setDate('2027-01-01');
  const { owner, advisor } = await createParties(server);
  server.setDate('2027-10-15');
  return { owner, advisor, quarters: await listTaxPeriods(owner, 'vat') };
}

export async function listAmountsDue(owner) {
  const periods = await listTaxPeriods(owner, 'vat');
  const summaries = await Promise.all(
    periods.map(period => getTaxSummary(owner, period)),
  );
  return summaries.map(summary => summary.amountDue);
}
