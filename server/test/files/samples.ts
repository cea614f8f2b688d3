import * as media from 'mediabunny';
import sharp from 'sharp';

/** Every sample says this wherever its format has room for words. */
export const PLACE = 'Secret Street';
export const TAKEN_AT = '2024-05-06T07:08:09+02:00';
/** An upright sample's corners, row by row. */
export const UPRIGHT = ['red', 'green', 'blue', 'white'];

const EXIF = {
  IFD0: { ImageDescription: PLACE },
  IFD2: { DateTimeOriginal: '2024:05:06 07:08:09', OffsetTimeOriginal: '+02:00' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '52/1 22/1 0/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '4/1 53/1 0/1',
  },
};
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><Location>${PLACE}</Location></x:xmpmeta>`;
const COLOURS = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255] };
/** Which upright corner each stored corner is, for Exif's orientations 1 to 8. */
const STORED_CORNERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

/** 60 by 90 when upright, with a location in Exif and in XMP. */
export function photo(format, orientation = 1, scale = 1) {
  const corners = STORED_CORNERS[orientation - 1].split('').flatMap((corner) => COLOURS[UPRIGHT[corner]]);
  const [width, height] = orientation < 5 ? [60, 90] : [90, 60];
  return sharp(Buffer.from(corners), { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width * scale, height * scale, { fit: 'fill', kernel: 'nearest' })
    .withExif(EXIF)
    .withXmp(XMP)
    .withMetadata({ orientation })
    .withIccProfile('p3')
    .toFormat(format)
    .toBuffer();
}

export async function cornersOf(picture) {
  const pixels = await sharp(picture).resize(4, 4, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 3, 12, 15].map((pixel) =>
    UPRIGHT.find((name) =>
      COLOURS[name].every((value, channel) => Math.abs(pixels[3 * pixel + channel] - value) < 100),
    ),
  );
}

/** The same picture at 64 by 96, stored on its side as a phone does. sharp can't encode HEVC. */
export const HEIC = Buffer.from(
  `AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAYptZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAA
  AA5waXRtAAAAAAABAAAANGlsb2MAAAAAREAAAgABAAAAAAGuAAEAAAAAAAAAZgACAAAAAAIUAAEAAAAAAAABeAAAADhpaW5mAAAA
  AAACAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAFWluZmUCAAABAAIAAEV4aWYAAAAAyWlwcnAAAACqaXBjbwAAAHVodmNDAQNwAAAA
  AAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoDCBBZbq
  SSmubAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAGAAAABAAAAAEHBpeGkAAAAAAwgICAAAAAlpcm90AwAA
  ABdpcG1hAAAAAAAAAAEAAQSBAoOEAAAAGmlyZWYAAAAAAAAADmNkc2MAAgABAAEAAAHmbWRhdAAAAGIoAa8LYBM/jRP+ax0GUK7B
  194xtu/xzEf2jGudB37l2OU3cXexmKcCUSbKMShz/KUd3o9+ANLSmPfw6br4U2YU5zH99m1o3+++kCCMHoLH6YMJbkI5EoHpZO1/
  wRCbIBLf6AAAAABJSSoACAAAAAgADgECAA4AAAB+AAAAEgEDAAEAAAABAAAAGgEFAAEAAABuAAAAGwEFAAEAAAB2AAAAKAEDAAEA
  AAACAAAAEwIDAAEAAAABAAAAaYcEAAEAAACMAAAAJYgEAAEAAAAOAQAAAAAAADhjAADoAwAAOGMAAOgDAABTZWNyZXQgU3RyZWV0
  AAgAAJAHAAQAAAAwMjEwA5ACABQAAAD6AAAAEZACAAcAAADyAAAAAZEHAAQAAAABAgMAAKAHAAQAAAAwMTAwAaADAAEAAAD//wAA
  AqAEAAEAAABgAAAAA6AEAAEAAABAAAAAAAAAACswMjowMAAAMjAyNDowNTowNiAwNzowODowOQAEAAEAAgACAAAATgAAAAIABQAD
  AAAAXAEAAAMAAgACAAAARQAAAAQABQADAAAARAEAAAAAAAAEAAAAAQAAADUAAAABAAAAAAAAAAEAAAA0AAAAAQAAABYAAAABAAAA
  AAAAAAEAAAA=`,
  'base64',
);

/** Three frames, and a comment. */
export async function animatedGif() {
  const frames = Buffer.concat([0, 100, 200].map((grey) => Buffer.alloc(20 * 10 * 3, grey)));
  const gif = await sharp(frames, { raw: { width: 20, height: 30, channels: 3, pageHeight: 10 } })
    .gif()
    .toBuffer();
  return Buffer.concat([
    gif.subarray(0, -1),
    Buffer.of(0x21, 0xfe, PLACE.length),
    Buffer.from(`${PLACE}\0;`),
  ]);
}

/** Two seconds of sound and, with `rotation`, picture. Only the container is real: nothing decodes it. */
export async function recording(format, rotation) {
  const output = new media.Output({ format, target: new media.BufferTarget() });
  const codec = format instanceof media.WavOutputFormat ? 'pcm-s16' : 'opus';
  const [sound, picture] = [
    new media.EncodedAudioPacketSource(codec),
    new media.EncodedVideoPacketSource('vp8'),
  ];
  if (rotation !== undefined) output.addVideoTrack(picture, { rotation, name: PLACE });
  output.addAudioTrack(sound, { name: PLACE });
  output.setMetadataTags({ comment: PLACE, raw: { '©xyz': `+52.3667+004.8833/${PLACE}` } });
  await output.start();
  const description = Buffer.from('OpusHead\x01\x01\0\0\x80\xbb\0\0\0\0\0', 'latin1');
  for (let frame = 0; frame < 100; frame++) {
    const packet = new media.EncodedPacket(
      Buffer.alloc(codec === 'opus' ? 40 : 1920, 0xf8),
      'key',
      frame / 50,
      1 / 50,
    );
    await sound.add(packet, {
      decoderConfig: { codec, numberOfChannels: 1, sampleRate: 48_000, description },
    });
    if (rotation !== undefined)
      await picture.add(packet, { decoderConfig: { codec: 'vp8', codedWidth: 90, codedHeight: 60 } });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
