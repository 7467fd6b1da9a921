import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';
import { getDirection, getTranslator } from '../i18n/index.js';

const renderLayout = Handlebars.compile(
  readFileSync(new URL('layout.hbs', import.meta.url), 'utf8'),
);

/**
 * Renders the branded HTML part and the text part of an e-mail. Every value is escaped.
 * @param {{ language: string, heading: string, paragraphs: string[], highlight?: string,
 *   highlightLabel?: string, details?: { label: string, value: string }[],
 *   action?: { label: string, url: string }, note?: string, senderName?: string }} content
 *   `senderName` replaces the brand in the header, for an e-mail that a company sends to its customer.
 */
export function renderEmail(content) {
  const { language, heading, paragraphs, highlight, action, note } = content;
  const { highlightLabel, details, senderName } = content;
  const t = getTranslator(language);
  const textBlocks = [
    heading,
    ...paragraphs,
    highlightLabel ? `${highlightLabel}: ${highlight}` : highlight,
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    note,
  ];
  return {
    html: renderLayout({
      ...content,
      direction: getDirection(language),
      endSide: getDirection(language) === 'rtl' ? 'left' : 'right',
      brand: senderName ?? t('brand'),
      footer: t('emailFooter'),
    }),
    text: textBlocks.filter(Boolean).join('\n\n'),
  };
}
