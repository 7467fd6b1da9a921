import { formatDate, formatUaeTime, getUaeDate } from '@marsa/domain/dates';
import { formatAmount } from '@marsa/domain/money';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentDate } from '../utils/currentDate';

// Keeps the minus sign in front of its digits inside right-to-left text.
const LEFT_TO_RIGHT_MARK = '\u200E';

function createFormatters(t, language) {
  const formatSignedAmount = amount =>
    formatAmount(amount).replace(
      '−',
      language === 'ar' ? `${LEFT_TO_RIGHT_MARK}−` : '−',
    );
  const formatShortDate = date =>
    formatDate(
      date,
      language,
      date.slice(0, 4) === getCurrentDate().slice(0, 4) ? 'D MMM' : undefined,
    );
  return {
    /** "1,250.50" */
    formatAmount: formatSignedAmount,
    /** "AED 1,250.50" */
    formatMoney: amount =>
      t('common.money', { amount: formatSignedAmount(amount) }),
    /** "11 Jan 2027", or another dayjs pattern */
    formatDate: (date, pattern) => formatDate(date, language, pattern),
    /** "11 Jan", with the year when it is not the current one */
    formatShortDate,
    /** The short UAE date of a timestamp */
    formatTimestampDate: timestamp => formatShortDate(getUaeDate(timestamp)),
    /** "10:30" in UAE time, or another dayjs pattern */
    formatTime: (timestamp, pattern) =>
      formatUaeTime(timestamp, language, pattern),
    /** "10:30" for a timestamp of the current date, otherwise "11 Jan" */
    formatRecentTime: timestamp =>
      getUaeDate(timestamp) === getCurrentDate()
        ? formatUaeTime(timestamp, language)
        : formatShortDate(getUaeDate(timestamp)),
    /** "180 KB" or "2.4 MB" */
    formatFileSize: sizeBytes =>
      sizeBytes < 1000 * 1024
        ? t('files.kilobytes', { size: Math.ceil(sizeBytes / 1024) })
        : t('files.megabytes', { size: (sizeBytes / 1024 ** 2).toFixed(1) }),
    /** "Oct–Dec 2026" */
    formatMonthRange(startDate, endDate) {
      const endLabel = formatDate(endDate, language, 'MMM YYYY');
      const startPattern =
        startDate.slice(0, 4) === endDate.slice(0, 4) ? 'MMM' : 'MMM YYYY';
      return startDate.slice(0, 7) === endDate.slice(0, 7)
        ? endLabel
        : `${formatDate(startDate, language, startPattern)}–${endLabel}`;
    },
  };
}

export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n.language), [t, i18n.language]);
}
