const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
// A leading digit or sign and trailing punctuation take the direction of the surrounding text.
const NEUTRAL_EDGE = /^[^\p{L}\u2066\u200F]|[^\p{L}\d\u2069\u200F]$/u;

export const hasArabicLetters = text => /[\u0600-\u06FF]/.test(text);

/** Keeps Latin `text` such as "7 Seas L.L.C." in order inside right-to-left text. Other text is returned as is. */
export function isolateLatinText(text) {
  const needsIsolation =
    /[a-z]/i.test(text) && !hasArabicLetters(text) && NEUTRAL_EDGE.test(text);
  return needsIsolation
    ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

/** Prepares `text` for a right-to-left line. In "Acme · 6 يناير", the name would otherwise capture the day. */
export function formatRtlText(text) {
  return hasArabicLetters(text)
    ? text
        .split(/\u200F? · /)
        .map(isolateLatinText)
        .join('\u200F · ')
    : isolateLatinText(text);
}
