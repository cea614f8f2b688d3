import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';

const reader = createReader({
  formats: [jpeg, heic, avif, png, webp],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

/** As the camera wrote them, such as `2021:04:11 15:47:53` and `-05:00`. */
export async function exifTime(bytes: Uint8Array): Promise<{ time?: string; offset?: string }> {
  const { exif } = await reader.load(bytes);
  return { time: exif?.DateTimeOriginal?.description, offset: exif?.OffsetTimeOriginal?.description };
}
