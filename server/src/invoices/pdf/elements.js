import { Text, View } from '@react-pdf/renderer';
import { createElement } from 'react';
import { replaceMissingGlyphs } from './fonts.js';
import { colors } from './theme.js';

const MAX_BLOCK_LINE_COUNT = 15;
const STARTS_WITH_ARABIC = /^\P{L}*(?=\p{L})\p{Script_Extensions=Arabic}/u;

export const createView = (style, ...children) =>
  createElement(View, { style }, ...children);

/** A view that is never split across pages. */
export const createBlock = (style, ...children) =>
  createElement(View, { style, wrap: false }, ...children);

/** A view that is split across pages only when `text` could be taller than a page. */
export const createTextBlock = (text, style, ...children) =>
  createElement(
    View,
    { style, wrap: text.split('\n').length > MAX_BLOCK_LINE_COUNT },
    ...children,
  );

/** Lays `text` out in the direction of its first letter. Returns null for empty text. */
export function createText(text, style) {
  if (!text) {
    return null;
  }
  const baseStyle = {
    fontSize: 9.5,
    lineHeight: 1.45,
    textAlign: 'left',
    direction: STARTS_WITH_ARABIC.test(text) ? 'rtl' : 'ltr',
  };
  return createElement(
    Text,
    { style: { ...baseStyle, ...style } },
    replaceMissingGlyphs(text),
  );
}

const LABEL_STYLE = { fontSize: 8, color: colors.secondaryText };

/** An English label with the Arabic one beside it. */
export function createLabel({ en, ar }, style) {
  const textStyle = { ...LABEL_STYLE, ...style };
  // One run of both scripts keeps them on one baseline.
  return createText(`${en}  ${ar}`, textStyle);
}

/** An English label with the Arabic one under it. */
export function createStackedLabel({ en, ar }, style) {
  const textStyle = { ...LABEL_STYLE, ...style };
  return createView({}, createText(en, textStyle), createText(ar, textStyle));
}
