import { zlibSync } from "fflate";

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const RGB_8_BIT_FORMAT = [8, 2, 0, 0, 0];
const CRC_POLYNOMIAL = 0xedb88320;

function encodeUint32(value) {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function calculateCrc32(bytes) {
  let crc = -1;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
  }
  return ~crc;
}

function encodeChunk(type, data) {
  const content = [...new TextEncoder().encode(type), ...data];
  return [...encodeUint32(data.length), ...content, ...encodeUint32(calculateCrc32(content))];
}

/**
 * Returns a PNG as `{ bytes, width, height }`; `getColor(x, y)` returns a pixel's `[r, g, b]`.
 * Unlike pngjs, it also runs on the phone and in the browser.
 */
export function drawPng(width, height, getColor) {
  // Each scanline starts with its filter type, 0.
  const stride = 1 + 3 * width;
  const scanlines = new Uint8ClampedArray(stride * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) scanlines.set(getColor(x, y), y * stride + 1 + 3 * x);
  }
  const bytes = Uint8Array.from([
    ...SIGNATURE,
    ...encodeChunk("IHDR", [...encodeUint32(width), ...encodeUint32(height), ...RGB_8_BIT_FORMAT]),
    ...encodeChunk("IDAT", zlibSync(new Uint8Array(scanlines.buffer), { level: 1 })),
    ...encodeChunk("IEND", []),
  ]);
  return { bytes, width, height };
}
