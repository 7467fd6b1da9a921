import {
  isNegativeAmount,
  isPositiveAmount,
  isZeroAmount,
  negateAmount,
} from '@marsa/domain/money';
import { getCurrentDate } from '../../../utils/currentDate';

const STATUS_TONES = {
  disclosure: 'danger',
  overdue: 'danger',
  unpaid: 'primary',
  refund_due: 'info',
  filing_requested: 'info',
  filed: 'success',
  historical: 'neutral',
  open: 'neutral',
};

/** A return that was filed elsewhere may also have been paid elsewhere, so only a disclosure makes it unsettled. */
export const isUnsettled = period =>
  period.status === 'filed' &&
  (period.caseId !== null || !isZeroAmount(period.disclosedVat)) &&
  !isZeroAmount(period.outstandingAmount);

function getStatusName(period) {
  if (period.requiresDisclosure) {
    return 'disclosure';
  }
  if (isUnsettled(period)) {
    return isPositiveAmount(period.outstandingAmount) ? 'unpaid' : 'refund_due';
  }
  if (period.status !== 'open') {
    return period.status;
  }
  if (period.isHistorical) {
    return 'historical';
  }
  return period.dueDate < getCurrentDate() ? 'overdue' : 'open';
}

/** Returns the props of the period's Badge. */
export function getStatusBadge(t, period) {
  const name = getStatusName(period);
  return { name, tone: STATUS_TONES[name], label: t(`tax.statuses.${name}`) };
}

export const getUnsignedAmount = amount =>
  isNegativeAmount(amount) ? negateAmount(amount) : amount;
