import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

// Every PDF embeds the logo, and a PNG is decoded to do so.
const MAX_LOGO_SIZE_BYTES = 2 * 1024 * 1024;
const MAX_PNG_SIDE_PIXELS = 4000;

const PNG_SIGNATURE_LENGTH = 8;
const PNG_MAX_BYTES_PER_PIXEL = 8;

/** A PNG chunk is a 4-byte length, a 4-byte type, its data and a 4-byte checksum. */
function readPngChunks(bytes, type) {
  const chunks = [];
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + 12 <= bytes.length) {
    const dataEnd = offset + 8 + bytes.readUInt32BE(offset);
    if (bytes.toString('latin1', offset + 4, offset + 8) === type) {
      chunks.push(bytes.subarray(offset + 8, dataEnd));
    }
    offset = dataEnd + 4;
  }
  return Buffer.concat(chunks);
}

async function getPngErrorCode(bytes) {
  try {
    const header = readPngChunks(bytes, 'IHDR');
    const [width, height] = [header.readUInt32BE(0), header.readUInt32BE(4)];
    if (Math.max(width, height) > MAX_PNG_SIDE_PIXELS) {
      return 'logo_too_large';
    }
    await promisify(inflate)(readPngChunks(bytes, 'IDAT'), {
      maxOutputLength: (width + 1) * height * PNG_MAX_BYTES_PER_PIXEL,
    });
    return null;
  } catch {
    return 'logo_unreadable';
  }
}

/** Returns the code of the rule that a logo breaks, or null. */
export async function getLogoErrorCode(bytes, mime) {
  if (bytes.length > MAX_LOGO_SIZE_BYTES) {
    return 'logo_too_large';
  }
  return mime === 'image/png' ? getPngErrorCode(bytes) : null;
}
