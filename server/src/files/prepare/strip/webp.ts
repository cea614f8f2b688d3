const HEAD_BYTES = 12;
const PICTURE_CHUNKS = /^(VP8[ LX]|ALPH|ANIM|ANMF|ICCP)$/;
const FLAGS_AT = 20;
const HAS_EXIF = 0b1000;
const HAS_XMP = 0b100;

export function stripWebp(webp: Buffer, exif: Buffer): Buffer {
  const stripped = Buffer.alloc(webp.length + exif.length + 10);
  let length = webp.copy(stripped, 0, 0, HEAD_BYTES);
  const last = Math.min(webp.length, 8 + webp.readUInt32LE(4));
  for (let at = HEAD_BYTES; at + 8 <= last;) {
    const end = at + 8 + evened(webp.readUInt32LE(at + 4));
    if (PICTURE_CHUNKS.test(webp.toString('latin1', at, at + 4)))
      length += evened(webp.copy(stripped, length, at, end));
    at = end;
  }

  // Only the extended form may carry Exif.
  if (stripped.toString('latin1', HEAD_BYTES, HEAD_BYTES + 4) === 'VP8X') {
    stripped.writeUInt8((stripped.readUInt8(FLAGS_AT) | HAS_EXIF) & ~HAS_XMP, FLAGS_AT);
    length += stripped.write('EXIF', length);
    length = stripped.writeUInt32LE(exif.length, length);
    length += evened(exif.copy(stripped, length));
  }
  stripped.writeUInt32LE(length - 8, 4);
  return stripped.subarray(0, length);
}

const evened = (bytes: number): number => bytes + (bytes % 2);
