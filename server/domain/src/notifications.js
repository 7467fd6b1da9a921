import { formatDate, formatUaeTime } from './dates.js';

/**
 * Formats a notification's params for interpolation, by the suffix of each name.
 * @param {(amount: string) => string} formatMoney Adds the currency in `language`.
 */
export function formatNotificationParams(params, language, formatMoney) {
  function formatParam(name, value) {
    if (value && name.endsWith('Date')) {
      return formatDate(value, language);
    }
    if (value && name.endsWith('Time')) {
      return formatUaeTime(value, language, 'ddd D MMM, HH:mm');
    }
    return value && name.endsWith('Amount') ? formatMoney(value) : value;
  }
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      formatParam(name, value),
    ]),
  );
}
