import { Image, Link, Text } from '@react-pdf/renderer';
import { createElement } from 'react';
import {
  createBlock,
  createLabel,
  createStackedLabel,
  createText,
  createTextBlock,
  createView,
} from './elements.js';
import { colors, PAGE_MARGIN } from './theme.js';

const BOLD = { fontWeight: 'bold' };
const HEADING = { ...BOLD, color: colors.primaryText };
const ROW = { flexDirection: 'row', justifyContent: 'space-between', gap: 20 };

export function createHeader({ title, supplier }, logo) {
  const titleStyle = { ...BOLD, textAlign: 'right', lineHeight: 1.3 };
  const logoStyle = {
    width: 170,
    height: 56,
    objectFit: 'contain',
    objectPositionX: 0,
  };
  return createView(
    ROW,
    logo
      ? createElement(Image, { src: logo, style: logoStyle, cache: false })
      : createView(
          { flex: 1, paddingTop: 5 },
          createText(supplier.name, { ...BOLD, fontSize: 16 }),
        ),
    createView(
      { width: 200 },
      createText(title.en, { ...titleStyle, fontSize: 22 }),
      createText(title.ar, { ...titleStyle, ...HEADING, fontSize: 15 }),
    ),
  );
}

export function createDraftNotice({ draftNotice }) {
  return (
    draftNotice &&
    createView(
      {
        marginTop: 14,
        padding: 8,
        borderRadius: 6,
        backgroundColor: colors.primaryTint,
      },
      createLabel(draftNotice, {
        ...HEADING,
        fontSize: 10,
        textAlign: 'center',
      }),
    )
  );
}

export function createFacts({ facts }) {
  return createView(
    {
      ...ROW,
      gap: 12,
      marginTop: 18,
      padding: 12,
      borderRadius: 8,
      backgroundColor: colors.background,
    },
    ...facts.map(({ label, value }) =>
      createView(
        { flex: 1 },
        createStackedLabel(label),
        createText(value, { ...BOLD, fontSize: 10.5, marginTop: 4 }),
      ),
    ),
  );
}

export function createParties({ supplier, recipient }) {
  const createParty = ({ label, name, address, trnLabel, trn }) =>
    createView(
      { flex: 1, gap: 2 },
      createLabel(label, HEADING),
      createText(name, { ...BOLD, fontSize: 11.5 }),
      createText(address),
      trn && createLabel(trnLabel, { marginTop: 3 }),
      createText(trn, BOLD),
    );
  return createView(
    { ...ROW, marginTop: 18, paddingHorizontal: 10 },
    createParty(supplier),
    createParty(recipient),
  );
}

export function createTotals({ totals }) {
  const createTotal = ({ label, value }, index) => {
    const isLast = index === totals.length - 1;
    const emphasis = isLast ? { ...BOLD, color: colors.text } : {};
    return createView(
      {
        ...ROW,
        gap: 8,
        alignItems: 'center',
        paddingHorizontal: 10,
        paddingVertical: 3,
        ...(isLast && {
          marginTop: 4,
          paddingTop: 9,
          paddingBottom: 5,
          borderRadius: 6,
          backgroundColor: colors.primaryTint,
        }),
      },
      createLabel(label, { fontSize: 9, ...emphasis }),
      createText(value, { fontSize: isLast ? 13 : 9.5, ...emphasis }),
    );
  };
  return createBlock(
    { alignSelf: 'flex-end', width: 320, marginTop: 10 },
    ...totals.map(createTotal),
  );
}

/** Notes and payment details. An entry with `isLink` opens its value. */
export function createNotes({ notes }) {
  const linkStyle = { fontSize: 9.5, color: colors.primaryText };
  return notes.map(({ label, value, isLink }) =>
    createTextBlock(
      value,
      { marginTop: 12, paddingHorizontal: 10, gap: 2 },
      createLabel(label, HEADING),
      isLink
        ? createElement(
            Link,
            { src: value, style: linkStyle, hyphenationCallback: url => [url] },
            value,
          )
        : createText(value),
    ),
  );
}

export function createFooter({ title, number }) {
  return createElement(Text, {
    fixed: true,
    style: {
      position: 'absolute',
      bottom: 24,
      left: PAGE_MARGIN,
      right: PAGE_MARGIN,
      fontSize: 8,
      color: colors.secondaryText,
      textAlign: 'center',
    },
    render: ({ pageNumber, totalPages }) =>
      [title.en, number, `${pageNumber} / ${totalPages}`].join('  ·  '),
  });
}
