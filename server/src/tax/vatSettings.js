import { getLaterDate } from '@marsa/domain/dates';
import { isZeroAmount } from '@marsa/domain/money';
import { VAT_RULES } from '@marsa/domain/taxRates';
import { createValidationError } from '../http/errors.js';
import { listFixedPeriods, syncPeriods } from './periods.js';
import { deletePeriods } from './queries.js';
import { listRegistrations, listUnreportedSegments } from './vatSegments.js';

const hasVat = ({ totals }) =>
  !isZeroAmount(totals.standardSalesVat) || !isZeroAmount(totals.purchasesVat);

/** A registration without filings or VAT was entered by mistake. Any other still needs a return for each started period. */
async function deleteUnusedPeriods(scope) {
  const { database, periods, currentDate } = scope;
  const wasUsed =
    listFixedPeriods(periods).length > 0 ||
    (await listUnreportedSegments(scope)).some(hasVat);
  const unusedPeriods = periods.filter(
    period => !wasUsed || period.start > currentDate,
  );
  await deletePeriods(
    database,
    unusedPeriods.map(({ id }) => id),
  );
}

/** No period is generated before a fixed one, so an earlier date would leave days without a return. */
function requireCoveredDate(periods, vatRegistrationDate) {
  const registration = listRegistrations(listFixedPeriods(periods)).at(-1);
  if (
    registration &&
    getLaterDate(vatRegistrationDate, VAT_RULES.effectiveDate) <
      registration.start
  ) {
    throw createValidationError({
      vatRegistrationDate: 'before_filed_vat_period',
    });
  }
}

/** Prepares the VAT periods for an update of `company` to `values`, or refuses it. Needs the company lock. */
export async function prepareVatSettingsChange(
  client,
  { company, values, currentDate },
) {
  if (values.vatRegistrationDate === company.vatRegistrationDate) {
    return;
  }
  const periods = (await syncPeriods(client, company, currentDate)).filter(
    ({ taxType }) => taxType === 'vat',
  );
  if (values.vatRegistered) {
    requireCoveredDate(periods, values.vatRegistrationDate);
  } else {
    await deleteUnusedPeriods({
      database: client,
      company,
      periods,
      currentDate,
    });
  }
}
