import { readBody } from './actors.js';
import { completeCase } from './caseActions.js';

/** Tax operations over HTTP, shared by the seed and the tests. Every actor is scoped to the company. */

export async function listTaxPeriods(owner, taxType) {
  const { items } = await readBody(owner.get('/tax-periods'));
  return items.filter(period => period.taxType === taxType);
}

export const getTaxSummary = (owner, period) =>
  readBody(owner.get(`/tax-periods/${period.id}/summary`));

export const postFilingRequest = (owner, summary, fields) =>
  owner.post('/cases', {
    type: `${summary.taxType}_return`,
    formData: { taxPeriodId: summary.id, checksum: summary.checksum },
    ...fields,
  });

/** Confirms the period's current figures and returns the new case. */
export async function requestFiling(owner, period) {
  return readBody(postFilingRequest(owner, await getTaxSummary(owner, period)));
}

/** Takes an open period to "filed", with `receiptBuffer` as the filing receipt. */
export async function fileReturn({ owner, advisor }, period, receiptBuffer) {
  const filingReference = `2300${period.end.replaceAll('-', '')}`;
  const serviceCase = await requestFiling(owner, period);
  await readBody(
    completeCase(advisor, serviceCase, { filingReference }, receiptBuffer),
  );
}
