import { isWholeMonths } from '@marsa/domain/periods';
import { useFormat } from '../../../../hooks/useFormat';

/** Returns a formatter: "Oct–Dec 2026" for whole months, otherwise "5 Oct 2026 – 9 Oct 2026". */
export function usePeriodText() {
  const { formatDate, formatMonthRange } = useFormat();
  return period =>
    isWholeMonths(period)
      ? formatMonthRange(period.startDate, period.endDate)
      : `${formatDate(period.startDate)} – ${formatDate(period.endDate)}`;
}
