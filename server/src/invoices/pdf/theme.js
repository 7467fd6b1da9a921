import { fileURLToPath } from 'node:url';
import { Font } from '@react-pdf/renderer';

const FONTS_DIRECTORY = new URL('../../../assets/fonts/', import.meta.url);
const MAX_UNBROKEN_WORD_LENGTH = 24;

/**
 * In fallback order: Latin, Arabic, then Cyrillic, Greek and the Latin letters that Lato lacks.
 * The app's Noto Sans Arabic draws a letter's dots as separate marks, which react-pdf misplaces.
 */
export const FONT_FAMILIES = ['Lato', 'Almarai', 'NotoSans'];

export const colors = {
  primary: '#F7941E',
  primaryText: '#A84B00',
  primaryTint: '#FFF1E0',
  text: '#2B2B2B',
  secondaryText: '#666666',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  border: '#DADADA',
};

export const PAGE_MARGIN = 40;

const getFontPath = name =>
  fileURLToPath(new URL(`${name}.ttf`, FONTS_DIRECTORY));

export function registerFonts() {
  for (const family of FONT_FAMILIES) {
    Font.register({
      family,
      fonts: [
        { src: getFontPath(`${family}-Regular`) },
        { src: getFontPath(`${family}-Bold`), fontWeight: 'bold' },
      ],
    });
  }
  // Names and references are not hyphenated unless they could overflow a column.
  Font.registerHyphenationCallback(word =>
    word.length > MAX_UNBROKEN_WORD_LENGTH ? word.match(/.{1,8}/gsu) : [word],
  );
}
