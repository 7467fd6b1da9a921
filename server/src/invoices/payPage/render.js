import { readFileSync } from 'node:fs';
import { formatDate } from '@marsa/domain/dates';
import { formatAmount, isPositiveAmount } from '@marsa/domain/money';
import Handlebars from 'handlebars';
import { getDirection, getTranslator } from '../../i18n/index.js';

const renderTemplate = Handlebars.compile(
  readFileSync(new URL('page.hbs', import.meta.url), 'utf8'),
);

/** Renders the unknown-link state when `invoice` is undefined. */
export function renderPayPage(invoice, { language, canPayByCard }) {
  const t = getTranslator(language);
  const helpers = {
    t: (key, { hash }) => t(key, hash),
    date: date => formatDate(date, language),
    amount: formatAmount,
    money: amount => t('money', { amount: formatAmount(amount) }),
    status: status => t(`payPage.status.${status}`),
    isPositive: isPositiveAmount,
  };
  return renderTemplate(
    { invoice, language, direction: getDirection(language), canPayByCard },
    { helpers },
  );
}
