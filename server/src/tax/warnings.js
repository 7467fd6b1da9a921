import { getUaeDate } from '@marsa/domain/dates';
import { isZeroAmount, negateAmount } from '@marsa/domain/money';
import { TREATMENTS } from '../ledger/accounts.js';
import { sumMovements } from './corporateTax.js';
import { countClaimsWithoutReceipt, listDraftsInPeriod } from './queries.js';

async function listVatWarnings(
  { database, company, period },
  { figures, segments: [{ movements }] },
) {
  const sumTreatment = treatment =>
    sumMovements(movements, row => row.treatment === treatment);
  // After a deregistration, the final period is expected to have such entries.
  const registrationWarnings = company.vatRegistered
    ? [
        {
          code: 'unregistered_sales',
          amount: negateAmount(sumTreatment(TREATMENTS.unregisteredSale)),
        },
        {
          code: 'unrecovered_vat',
          amount: sumTreatment(TREATMENTS.unrecoveredVat),
        },
      ]
    : [];
  const amountWarnings = [
    {
      code: 'unmarked_sales',
      amount: negateAmount(sumTreatment(TREATMENTS.unmarkedSale)),
    },
    ...registrationWarnings,
  ];
  const count = await countClaimsWithoutReceipt(database, company.id, period);
  return [
    ...amountWarnings.filter(({ amount }) => !isZeroAmount(amount)),
    count > 0 && { code: 'missing_receipts', count },
    figures.lateVat !== null && {
      code: 'late_entries',
      amount: figures.lateVat,
    },
  ];
}

/** @param taxReturn The result of calculateReturn. */
export async function listWarnings(scope, taxReturn) {
  const { database, company, period } = scope;
  const drafts = await listDraftsInPeriod(database, company.id, period);
  return [
    ...(period.taxType === 'vat'
      ? await listVatWarnings(scope, taxReturn)
      : []),
    period.taxType === 'ct' &&
      !company.ctRegistered && { code: 'not_registered' },
    drafts.length > 0 && {
      code: 'drafts',
      count: drafts.length,
      invoiceId: drafts[0].id,
    },
    period.start < getUaeDate(company.createdAt) && {
      code: 'incomplete_books',
    },
  ].filter(Boolean);
}
