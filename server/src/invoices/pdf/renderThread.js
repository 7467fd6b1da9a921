import { parentPort } from 'node:worker_threads';
import { Document, Page, renderToBuffer, View } from '@react-pdf/renderer';
import { createElement } from 'react';
import { FONT_FAMILIES, loadFonts } from './fonts.js';
import {
  createDraftNotice,
  createFacts,
  createFooter,
  createHeader,
  createNotes,
  createParties,
  createTotals,
} from './sections.js';
import { createTable } from './table.js';
import { colors, PAGE_MARGIN } from './theme.js';

const PAGE_STYLE = {
  padding: PAGE_MARGIN,
  paddingBottom: 52,
  fontFamily: FONT_FAMILIES,
  color: colors.text,
};
const TOP_BAR_STYLE = {
  position: 'absolute',
  top: 0,
  left: 0,
  right: 0,
  height: 8,
  backgroundColor: colors.primary,
};

function createDocument(content, logo) {
  return createElement(
    Document,
    {
      title: `${content.title.en} ${content.number}`,
      author: content.supplier.name,
      creator: 'Marsa',
    },
    createElement(
      Page,
      { size: 'A4', style: PAGE_STYLE },
      createElement(View, { fixed: true, style: TOP_BAR_STYLE }),
      createFooter(content),
      createHeader(content, logo),
      createDraftNotice(content),
      createFacts(content),
      createParties(content),
      createTable(content),
      createTotals(content),
      ...createNotes(content),
    ),
  );
}

await loadFonts();

// A failure is left unhandled: it ends this thread and rejects the call in render.js.
parentPort.on('message', async ({ content, logo }) => {
  parentPort.postMessage(
    await renderToBuffer(createDocument(content, logo && Buffer.from(logo))),
  );
});
