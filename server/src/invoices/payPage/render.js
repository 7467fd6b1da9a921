import { readFileSync } from 'node:fs';
import { formatDate } from '@marsa/domain/dates';
import {
  formatAmount,
  formatQuantity,
  isNegativeAmount,
  isPositiveAmount,
  negateAmount,
} from '@marsa/domain/money';
import Handlebars from 'handlebars';
import { getDirection, getTranslator } from '../../i18n/index.js';
import { formatIban } from '../supplier.js';

const readSource = fileName =>
  readFileSync(new URL(fileName, import.meta.url), 'utf8');

const renderTemplate = Handlebars.compile(readSource('page.hbs'));
const partials = Object.fromEntries(
  ['summary', 'bankDetails', 'lines'].map(name => [
    name,
    Handlebars.compile(readSource(`${name}.hbs`)),
  ]),
);
const styleSheet = readSource('page.css');

function describeBalance({ status, balance, total }) {
  return {
    isPayable: isPositiveAmount(balance),
    isVoid: status === 'void',
    isPartlySettled: isPositiveAmount(balance) && balance !== total,
    customerCredit: isNegativeAmount(balance) && negateAmount(balance),
  };
}

/**
 * Without `invoice`, renders the outage state if `isUnavailable`, and otherwise the unknown-link state.
 * @param {{ language: string, invoice?: object, bankAccount?: object, creditNotes?: object[], pagePath?: string,
 *   canPayByCard?: boolean, hasCheckoutFailed?: boolean, isUnavailable?: boolean }} page
 */
export function renderPayPage({ invoice, language, ...page }) {
  const t = getTranslator(language);
  const helpers = {
    t: (key, { hash }) => t(key, hash),
    formatDate: date => formatDate(date, language),
    formatMoney: amount => t('money', { amount: formatAmount(amount) }),
    formatStatus: status => t(`payPage.status.${status}`),
    formatRate: vatRate => t(`payPage.rates.${vatRate}`),
    formatAmount,
    formatQuantity,
    formatIban,
    negateAmount,
    isPositiveAmount,
  };
  return renderTemplate(
    {
      ...page,
      invoice: invoice && { ...invoice, ...describeBalance(invoice) },
      language,
      otherLanguage: language === 'en' ? 'ar' : 'en',
      direction: getDirection(language),
      styleSheet,
    },
    { helpers, partials },
  );
}
