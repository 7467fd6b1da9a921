export const PDF_FILE = Buffer.from(
  [
    '%PDF-1.4',
    '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
    '2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj',
    '3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R',
    '/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj',
    '4 0 obj <</Length 46>> stream',
    'BT /F1 28 Tf 60 760 Td (Sample document) Tj ET',
    'endstream endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
    '',
  ].join('\n'),
);

/** One pixel. */
export const PNG_FILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8P0X2PwAHBgKxFbbJFAAAAABJRU5ErkJggg==',
  'base64',
);

export const createPdfFile = sizeBytes =>
  Buffer.concat([PDF_FILE, Buffer.alloc(sizeBytes - PDF_FILE.length, ' ')]);
