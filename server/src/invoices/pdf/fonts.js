import { fileURLToPath } from 'node:url';
import { Font } from '@react-pdf/renderer';

const FONTS_DIRECTORY = new URL('../../../assets/fonts/', import.meta.url);
const MAX_UNBROKEN_WORD_LENGTH = 20;

/**
 * In fallback order: Latin; Arabic; Cyrillic, Greek and the Latin letters that Lato lacks; Chinese.
 * The app's Noto Sans Arabic draws a letter's dots as separate marks, which react-pdf misplaces.
 */
export const FONT_FAMILIES = ['Lato', 'Almarai', 'NotoSans', 'NotoSansSC'];

const getFontPath = name =>
  fileURLToPath(new URL(`${name}.ttf`, FONTS_DIRECTORY));

/**
 * Chinese wraps between any two characters. Another word stays whole unless it could overflow a
 * column, and then wraps without a hyphen, which would change a reference or a URL.
 */
function splitWord(word, splitByScript) {
  if (/\p{Script=Han}/u.test(word)) {
    return splitByScript(word);
  }
  return word.length > MAX_UNBROKEN_WORD_LENGTH
    ? word.match(/.{1,8}/gsu).map(string => ({ string, hyphen: null }))
    : [word];
}

export async function loadFonts() {
  for (const family of FONT_FAMILIES) {
    Font.register({
      family,
      fonts: [
        { src: getFontPath(`${family}-Regular`) },
        { src: getFontPath(`${family}-Bold`), fontWeight: 'bold' },
      ],
    });
    await Font.load({ fontFamily: family });
  }
  Font.registerHyphenationCallback(splitWord);
}

const hasGlyph = character =>
  FONT_FAMILIES.some(fontFamily =>
    Font.getFont({ fontFamily }).data.hasGlyphForCodePoint(
      character.codePointAt(0),
    ),
  );

/** A character that no font has would be drawn as other letters, on top of its neighbours. */
export function replaceMissingGlyphs(text) {
  return text
    .replace(/[^\S\n]/g, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, character =>
      hasGlyph(character) ? character : '',
    )
    .replace(/[^\n]/gu, character => (hasGlyph(character) ? character : '?'));
}
