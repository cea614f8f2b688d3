const EXTENSION = 0x21;
const IMAGE = 0x2c;
const TRAILER = 0x3b;
const FRAME_CONTROL = 0xf9;
const LOOPING = 'NETSCAPE2.0';

const paletteBytes = (flags: number): number => (flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0);

function endOfSubBlocks(gif: Buffer, from: number): number {
  let at = from;
  while (gif.readUInt8(at) > 0) at += gif.readUInt8(at) + 1;
  return at + 1;
}

export function stripGif(gif: Buffer): Buffer {
  const stripped = Buffer.alloc(gif.length + 1);
  let length = gif.copy(stripped, 0, 0, 13 + paletteBytes(gif.readUInt8(10)));
  for (let at = length; gif[at] === IMAGE || gif[at] === EXTENSION;) {
    const isImage = gif[at] === IMAGE;
    const end = endOfSubBlocks(gif, isImage ? at + 11 + paletteBytes(gif.readUInt8(at + 9)) : at + 2);
    if (isImage || gif[at + 1] === FRAME_CONTROL || gif.toString('latin1', at + 3, at + 14) === LOOPING)
      length += gif.copy(stripped, length, at, end);
    at = end;
  }
  return stripped.subarray(0, stripped.writeUInt8(TRAILER, length));
}
