export * from '../../dev/sampleFiles.js';

/** A JFIF header without image data. */
export const JPEG_FILE = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffd9',
  'hex',
);

/** The `ftyp` box of an iPhone photo. */
export const HEIC_FILE = Buffer.from(
  '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
  'latin1',
);
