import { isPositiveAmount } from '@marsa/domain/money';
import { changeStage, completeCase } from '../../../dev/caseActions.js';
import {
  getTaxSummary,
  listTaxPeriods,
  postFilingRequest,
} from '../../../dev/taxActions.js';
import { PDF_FILE } from '../files.js';
import { createSale, postTaxPayment } from '../tax.js';
import { pickRecord } from './bookSteps.js';

const isOpen = period => period.status === 'open';
const isRequested = period => period.status === 'filing_requested';
const isFiled = period => period.status === 'filed';
const isNextOpen = (period, _index, periods) => period === periods.find(isOpen);

/** Returns a step that runs `action(state, summary, step)` on one VAT period that satisfies `isEligible`, if any does. */
const withPeriod = (isEligible, action) => async (state, step) => {
  const periods = await listTaxPeriods(state.owner, 'vat');
  const period = pickRecord(periods.filter(isEligible), step);
  return (
    period && action(state, await getTaxSummary(state.owner, period), step)
  );
};

export const FILING_STEPS = {
  requestFiling: withPeriod(isNextOpen, ({ owner }, summary) =>
    postFilingRequest(owner, summary),
  ),
  cancelFiling: withPeriod(isRequested, ({ owner }, { caseId }) =>
    changeStage(owner, { id: caseId }, 'cancelled'),
  ),
  // Random entries rarely fall in a period while its filing is requested, so the step adds one.
  confirmUpdatedFigures: withPeriod(
    isRequested,
    async ({ owner, transactions }, period) => {
      transactions.push(await createSale(owner, period.end, 2000));
      const { updatedFigures } = await getTaxSummary(owner, period);
      return owner.put(`/cases/${period.caseId}/snapshot`, {
        checksum: updatedFigures.checksum,
      });
    },
  ),
  completeFiling: withPeriod(isRequested, ({ advisor }, { caseId }) =>
    completeCase(
      advisor,
      { id: caseId, type: 'vat_return' },
      { filingReference: '230004417' },
      PDF_FILE,
    ),
  ),
  markFiledElsewhere: withPeriod(isOpen, ({ owner }, { id }) =>
    owner.put(`/tax-periods/${id}/filed-elsewhere`),
  ),
  unmarkFiledElsewhere: withPeriod(isFiled, ({ owner }, { id }) =>
    owner.delete(`/tax-periods/${id}/filed-elsewhere`),
  ),
  recordDisclosure: withPeriod(
    period => period.requiresDisclosure,
    ({ owner }, { id, unreportedVat }) =>
      owner.post(`/tax-periods/${id}/disclosures`, { amount: unreportedVat }),
  ),
  payVat: withPeriod(
    period => isFiled(period) && isPositiveAmount(period.outstandingAmount),
    ({ owner }, summary, { currentDate }) =>
      postTaxPayment(owner, summary, {
        amount: summary.outstandingAmount,
        date: currentDate,
      }),
  ),
};
