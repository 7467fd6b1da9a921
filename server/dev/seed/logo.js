import { crc32, deflateSync } from 'node:zlib';
import { readBody } from '../actors.js';

const SIZE = 240;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const FROND_ANGLES = [-1.25, -0.62, 0, 0.62, 1.25];

function createChunk(type, data) {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Returns the RGBA pixel of a white palm leaf on a green disc. `x` and `y` run from -1 to 1. */
function getPixel(x, y) {
  const isOnFrond = FROND_ANGLES.some(angle => {
    const along = x * Math.sin(angle) - (y - 0.35) * Math.cos(angle);
    const across = x * Math.cos(angle) + (y - 0.35) * Math.sin(angle);
    return Math.hypot((along - 0.45) / 0.36, across / 0.09) < 1;
  });
  const color = isOnFrond ? [255, 255, 255] : [14, 117, 73];
  return [...color, Math.hypot(x, y) < 1 ? 255 : 0];
}

export function drawLogo() {
  const coordinates = Array.from(
    { length: SIZE },
    (_value, index) => (2 * index + 1) / SIZE - 1,
  );
  // Each row starts with filter type 0.
  const rows = coordinates.flatMap(y => [
    0,
    ...coordinates.flatMap(x => getPixel(x, y)),
  ]);
  // Width, height, 8 bits per sample, RGBA.
  const header = Buffer.from([0, 0, 0, SIZE, 0, 0, 0, SIZE, 8, 6, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', header),
    createChunk('IDAT', deflateSync(Buffer.from(rows))),
    createChunk('IEND', Buffer.alloc(0)),
  ]);
}

export const seedLogo = ({ owner }) =>
  readBody(owner.post('/logo').attach('file', drawLogo(), 'logo.png'));
