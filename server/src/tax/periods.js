import { ZERO_AMOUNT } from '@marsa/domain/money';
import {
  generateTaxPeriods,
  isHistoricalPeriod,
  TAX_TYPES,
} from '@marsa/domain/taxPeriods';
import { runWithCompanyLock } from '../companies/lock.js';
import { requireFound } from '../http/errors.js';
import { deletePeriods, listStoredPeriods, upsertPeriod } from './queries.js';

const STAGES_BEFORE_AUTHORITY = [
  'submitted',
  'in_review',
  'awaiting_documents',
];

const NEW_PERIOD = { status: 'open', paidAmount: ZERO_AMOUNT };

/** True until the period's case is with the authority. */
export const canConfirmFigures = period =>
  period.status === 'open' ||
  STAGES_BEFORE_AUTHORITY.includes(period.caseStage);

/** Returns the periods up to the last requested or filed one, which no settings change affects. */
export const listFixedPeriods = periods =>
  periods.slice(
    0,
    periods.findLastIndex(period => period.status !== 'open') + 1,
  );

/** Returns the generated period with a stored period's end, or else the first that reaches its start. */
const findReplacement = (generatedPeriods, { start, end }) =>
  generatedPeriods.find(period => period.end === end) ??
  generatedPeriods.find(period => period.end >= start);

/** A period takes over the owner's inputs from the stored periods that it replaces. */
function mergePeriod(period, replacedPeriods) {
  const storedPeriod = replacedPeriods.find(({ end }) => end === period.end);
  return {
    ...NEW_PERIOD,
    ...storedPeriod,
    ...period,
    lossesBroughtForward:
      replacedPeriods.find(row => row.lossesBroughtForward !== null)
        ?.lossesBroughtForward ?? null,
    hasEarlierRevenueAboveLimit: replacedPeriods.some(
      row => row.hasEarlierRevenueAboveLimit,
    ),
    needsWrite:
      storedPeriod?.start !== period.start || replacedPeriods.length > 1,
  };
}

/** Keeps the fixed periods and generates the rest from the company's settings. A deregistered company keeps all. */
function planPeriodsOfType(company, taxType, storedPeriods, currentDate) {
  const fixedPeriods = listFixedPeriods(storedPeriods);
  const generatedPeriods = generateTaxPeriods(
    company,
    taxType,
    currentDate,
    fixedPeriods.at(-1)?.end,
  );
  if (generatedPeriods.length === 0) {
    return storedPeriods;
  }
  const openPeriods = storedPeriods.slice(fixedPeriods.length);
  return [
    ...fixedPeriods,
    ...generatedPeriods.map(period =>
      mergePeriod(
        period,
        openPeriods.filter(
          openPeriod =>
            findReplacement(generatedPeriods, openPeriod) === period,
        ),
      ),
    ),
  ];
}

/** Returns the periods that the company should have, oldest first per type, without writing. One that is not stored yet has no `id`. */
export async function planPeriods(database, company, currentDate) {
  const storedPeriods = await listStoredPeriods(database, company.id);
  const periods = TAX_TYPES.flatMap(taxType =>
    planPeriodsOfType(
      company,
      taxType,
      storedPeriods.filter(period => period.taxType === taxType),
      currentDate,
    ),
  ).map(period => ({
    ...period,
    isHistorical: isHistoricalPeriod(company, period),
  }));
  const obsoleteIds = storedPeriods
    .map(({ id }) => id)
    .filter(id => !periods.some(period => period.id === id));
  return {
    periods,
    obsoleteIds,
    isStored:
      obsoleteIds.length === 0 && !periods.some(period => period.needsWrite),
  };
}

/** Brings the stored periods in line with the company row and the date, and returns them. Needs the company lock. */
export async function syncPeriods(client, company, currentDate) {
  const { periods, obsoleteIds, isStored } = await planPeriods(
    client,
    company,
    currentDate,
  );
  if (isStored) {
    return periods;
  }
  await deletePeriods(client, obsoleteIds);
  for (const period of periods.filter(({ needsWrite }) => needsWrite)) {
    await upsertPeriod(client, company.id, period);
  }
  return (await planPeriods(client, company, currentDate)).periods;
}

/** Like syncPeriods, for readers: takes the company lock only when a period has to be written. */
export async function listCurrentPeriods(pool, company, currentDate) {
  const { periods, isStored } = await planPeriods(pool, company, currentDate);
  return isStored
    ? periods
    : runWithCompanyLock(pool, company.id, (client, lockedCompany) =>
        syncPeriods(client, lockedCompany, currentDate),
      );
}

/** A scope is `{ database, company, currentDate, period, periods }`; `periods` holds those of the same tax type. */
function createScope(base, allPeriods, taxPeriodId) {
  const period = requireFound(
    allPeriods.find(({ id }) => id === taxPeriodId.toLowerCase()),
    'tax period',
  );
  return {
    ...base,
    period,
    periods: allPeriods.filter(({ taxType }) => taxType === period.taxType),
  };
}

export async function loadReadScope({ pool, clock }, company, taxPeriodId) {
  const currentDate = clock.getCurrentDate();
  return createScope(
    { database: pool, company, currentDate },
    await listCurrentPeriods(pool, company, currentDate),
    taxPeriodId,
  );
}

/** Needs the company lock. */
export async function loadWriteScope(
  client,
  company,
  taxPeriodId,
  currentDate,
) {
  return createScope(
    { database: client, company, currentDate },
    await syncPeriods(client, company, currentDate),
    taxPeriodId,
  );
}
