import { isRenewalDue } from '@marsa/domain/deadlines';

const createRequestRoute = (type, prefill) => [
  'ServiceRequest',
  { type, prefill },
];

function getRequestRoute({ kind, personId }) {
  return {
    licence: createRequestRoute('licence_renewal'),
    visa: createRequestRoute('visa', { personId }),
    emirates_id: createRequestRoute('emirates_id', {
      personId,
      requestType: 'renewal',
    }),
    ct_registration: createRequestRoute('ct_registration'),
  }[kind];
}

/** Returns the `route` that a deadline opens, if any, and the `prompt` on its button when it is time to act. */
export function getDeadlineAction(deadline, { currentDate, isOwner }) {
  const { kind, caseId, taxPeriod } = deadline;
  if (caseId) {
    return { route: ['CaseDetail', { caseId }] };
  }
  if (taxPeriod) {
    return {
      route: ['TaxPeriod', { taxPeriodId: taxPeriod.id }],
      prompt: taxPeriod.end < currentDate && 'review',
    };
  }
  const route = isOwner && getRequestRoute(deadline);
  if (!route) {
    return {};
  }
  return {
    route,
    prompt:
      kind === 'ct_registration'
        ? 'register'
        : isRenewalDue(deadline, currentDate) && 'renew',
  };
}
