import { crc32, deflateSync } from 'node:zlib';

/** The signature and the IHDR chunk, which always comes first. */
const HEAD_BYTES = 33;
/** Pixels, colour and animation. */
const PICTURE_CHUNKS = /^(PLTE|IDAT|tRNS|cHRM|gAMA|iCCP|sBIT|sRGB|cICP|mDCV|cLLI|bKGD|pHYs|acTL|fcTL|fdAT)$/;

function chunk(type: string, data: Buffer): Buffer {
  const whole = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  whole.writeUInt32BE(data.length);
  whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
  return whole;
}

export function stripPng(png: Buffer, exif: Buffer): Buffer {
  const picture = Buffer.alloc(png.length);
  let length = 0;
  for (let at = HEAD_BYTES, type = ''; at < png.length && type !== 'IEND';) {
    const end = at + 12 + png.readUInt32BE(at);
    type = png.toString('latin1', at + 4, at + 8);
    if (PICTURE_CHUNKS.test(type)) length += png.copy(picture, length, at, end);
    at = end;
  }
  return Buffer.concat([
    png.subarray(0, HEAD_BYTES),
    chunk('eXIf', exif),
    picture.subarray(0, length),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Says what its colours mean without changing them, which sharp can't. */
export function withColourProfile(png: Buffer, icc: Buffer): Buffer {
  const profile = chunk('iCCP', Buffer.concat([Buffer.from('icc\0\0'), deflateSync(icc)]));
  return Buffer.concat([png.subarray(0, HEAD_BYTES), profile, png.subarray(HEAD_BYTES)]);
}
