import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';
import { getDirection, getTranslator } from '../i18n/index.js';

const renderLayout = Handlebars.compile(
  readFileSync(new URL('layout.hbs', import.meta.url), 'utf8'),
);

/**
 * Renders the branded HTML part and the text part of an e-mail. Every value is escaped.
 * @param {{ language: string, heading: string, paragraphs: string[], highlight?: string,
 *   action?: { label: string, url: string }, note?: string }} content
 */
export function renderEmail(content) {
  const { language, heading, paragraphs, highlight, action, note } = content;
  const t = getTranslator(language);
  const textBlocks = [
    heading,
    ...paragraphs,
    highlight,
    action && `${action.label}: ${action.url}`,
    note,
  ];
  return {
    html: renderLayout({
      ...content,
      direction: getDirection(language),
      brand: t('brand'),
      footer: t('emailFooter'),
    }),
    text: textBlocks.filter(Boolean).join('\n\n'),
  };
}
