import { type Family, familyOf, HEAD_BYTES } from '@friends/core/files/formats';
import type { MediaServices } from '../../device/media/services';

/** What the server will take a file for. Undefined if the device can't tell. */
export async function sniff(media: Pick<MediaServices, 'read'>, uri: string): Promise<Family | undefined> {
  try {
    const [{ fileTypeFromBuffer }, head] = await Promise.all([
      import('file-type/core'),
      media.read(uri, 0, HEAD_BYTES),
    ]);
    return familyOf((await fileTypeFromBuffer(head))?.mime ?? '', head);
  } catch {
    return undefined;
  }
}
