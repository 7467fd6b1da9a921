import { compareAmounts, isPositiveAmount } from '@marsa/domain/money';
import { getCorporateTaxRegistrationDueDate } from '@marsa/domain/taxPeriods';
import { E_INVOICING } from '@marsa/domain/taxRates';
import { listCurrentPeriods } from '../tax/periods.js';
import { listOpenCases, listPersonExpiries } from './queries.js';

function listCompanyDeadlines(
  { licenceExpiry, licenceIssueDate, ctRegistered },
  currentDate,
) {
  const eInvoicingDeadlines = [
    { kind: 'e_invoicing_provider', dueDate: E_INVOICING.providerDate },
    { kind: 'e_invoicing_start', dueDate: E_INVOICING.effectiveDate },
  ];
  return [
    { kind: 'licence', dueDate: licenceExpiry },
    !ctRegistered &&
      licenceIssueDate && {
        kind: 'ct_registration',
        dueDate: getCorporateTaxRegistrationDueDate(licenceIssueDate),
      },
    ...eInvoicingDeadlines.filter(({ dueDate }) => dueDate >= currentDate),
  ].filter(Boolean);
}

function linkOpenCase(deadline, openCases) {
  const caseType =
    deadline.kind === 'licence' ? 'licence_renewal' : deadline.kind;
  const openCase = openCases.find(
    ({ type, personId }) =>
      type === caseType && personId === (deadline.personId ?? null),
  );
  return { ...deadline, caseId: openCase?.id ?? null };
}

/** A return that was filed elsewhere may also have been paid elsewhere. */
const isUnpaid = ({ caseId, snapshot, paidAmount }) =>
  caseId !== null &&
  isPositiveAmount(snapshot.amountDue) &&
  compareAmounts(paidAmount, snapshot.amountDue) < 0;

/** A period's deadline is its return and, once that is filed, its payment. */
function listTaxDeadlines(periods) {
  return periods
    .filter(
      period =>
        !period.isHistorical && (period.status !== 'filed' || isUnpaid(period)),
    )
    .map(({ id, taxType, start, end, dueDate, status, caseId }) => ({
      ...(status === 'filed'
        ? { kind: `${taxType}_payment`, caseId: null }
        : { kind: `${taxType}_return`, caseId }),
      dueDate,
      taxPeriod: { id, taxType, start, end },
    }));
}

/** Earliest first. An `id` stays the same for as long as the deadline's date does. */
export async function listDeadlines({ pool, clock }, company) {
  if (company.status !== 'licensed') {
    return [];
  }
  const currentDate = clock.getCurrentDate();
  const [periods, personExpiries, openCases] = await Promise.all([
    listCurrentPeriods(pool, company, currentDate),
    listPersonExpiries(pool, company.id),
    listOpenCases(pool, company.id),
  ]);
  const requestDeadlines = [
    ...listCompanyDeadlines(company, currentDate),
    ...personExpiries,
  ].map(deadline => linkOpenCase(deadline, openCases));
  return [...listTaxDeadlines(periods), ...requestDeadlines]
    .map(deadline => ({
      id: [deadline.kind, deadline.personId, deadline.dueDate]
        .filter(Boolean)
        .join(':'),
      ...deadline,
    }))
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
}
