import { isNegativeAmount } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

export function usePeriodText() {
  const { t } = useTranslation();
  const { formatMonthRange } = useFormat();

  /** "Oct–Dec 2026", or "2026" for a calendar year */
  function formatRange({ start, end }) {
    const year = start.slice(0, 4);
    return start === `${year}-01-01` && end === `${year}-12-31`
      ? year
      : formatMonthRange(start, end);
  }

  return {
    formatRange,
    /** "VAT, Oct–Dec 2026" */
    formatTitle: period =>
      t(`tax.periodTitles.${period.taxType}`, { range: formatRange(period) }),
    /** "VAT to pay" */
    getAmountLabel: ({ taxType, amountDue }) =>
      t(`tax.amountLabels.${isNegativeAmount(amountDue) ? 'refund' : taxType}`),
  };
}
