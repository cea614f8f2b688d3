import { EXIF_HEADER } from '../exif';
import { Unusable } from '../Prepared';
import { type Box, boxesIn, boxOf, itemsOf, type Span } from './heifBoxes';

const PICTURE_ITEMS = /^(hvc1|av01|grid|iovl|iden|tmap)$/;
const STRUCTURE_BOXES = /^(hdlr|dinf|pitm|iinf|iref|iprp|iloc|grpl)$/;
/** Properties that hold a person's words, a maker's own data or where the camera stood. */
const TELLING_PROPERTIES = /^(udes|altt|uuid|cmex)$/;
const EMPTY_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/"/>';

/**
 * HEIC and AVIF. Their parts point at each other by position, so the picture is copied to the same place in
 * a file of zeros.
 */
export function stripHeif(file: Buffer, exif: Buffer): Buffer {
  const top = boxesIn(file, 0, file.length);
  if (top.some(({ type }) => type === 'moov')) throw new Unusable('unsupported_format');
  const metaBox = boxOf(top, 'meta');
  const meta = boxesIn(file, metaBox.body + 4, metaBox.end);
  const needed = top.filter((box) => box === metaBox || box.type === 'ftyp' || box.type === 'mdat');
  const stripped = Buffer.alloc(needed.at(-1)?.end ?? 0);

  let copied = 0;
  function copy({ start, end }: Span): void {
    // Parts that all overlap could keep it busy for hours.
    if (end > stripped.length || (copied += end - start) > 4 * file.length) throw new Unusable('damaged');
    file.copy(stripped, start, start, end);
  }
  function blank({ start, body, end }: Box, type = 'free'): void {
    copy({ start, end: body });
    stripped.fill(0, body, end).write(type, start + 4);
  }

  for (const box of top.filter(({ end }) => end <= stripped.length))
    blank(box, needed.includes(box) ? box.type : 'free');
  copy(boxOf(top, 'ftyp'));
  for (const box of meta) {
    if (STRUCTURE_BOXES.test(box.type)) copy(box);
    else blank(box, box.type === 'idat' ? box.type : 'free');
  }
  const childrenOf = ({ body, end }: Box): Box[] => boxesIn(file, body, end);
  for (const property of childrenOf(boxOf(childrenOf(boxOf(meta, 'iprp')), 'ipco')))
    if (TELLING_PROPERTIES.test(property.type)) blank(property);

  const exifItem = Buffer.concat([Buffer.of(0, 0, 0, EXIF_HEADER.length), EXIF_HEADER, exif]);
  for (const { type, spans } of itemsOf(file, meta)) {
    const room = stripped.subarray(spans[0]?.start ?? 0, spans[0]?.end ?? 0);
    if (PICTURE_ITEMS.test(type)) spans.forEach(copy);
    else if (type === 'Exif' && room.length >= exifItem.length) exifItem.copy(room);
    else if (type === 'mime' && room.length >= EMPTY_XMP.length) room.fill(' ').write(EMPTY_XMP);
  }
  return stripped;
}
