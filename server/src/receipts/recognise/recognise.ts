import { sumOf } from '@friends/core/collections';
import type { Phrase } from '@friends/core/receipts/Phrase';
import type { Image } from 'paddleocr';
import { Unusable } from '../../files/prepare/Prepared';
import { findText } from './findText';
import type { Models } from './models';
import { axisOf, facing, heightOf, lengthOf, levelled, type Quad, upsideDown } from './quads';

/** All lines end to end, in line heights, which is what reading costs. About 300 full lines of a receipt. */
const MAX_TEXT_LENGTH = 4000;
/** A line is tried both ways up until one way is this far ahead in confidence. */
const CLEAR_LEAD = 0.5;
const MAX_TRIALS = 7;
/** Long enough to tell, and quick to read. */
const TRIAL_LENGTH = 6;

type Read = (quad: Quad) => Promise<Pick<Phrase, 'text' | 'confidence'>>;

const textLength = (quad: Quad): number => lengthOf(quad) / heightOf(quad);

/** The text on a photo, whichever way up it was taken. */
export async function recognise(
  { detection, recognition }: Models,
  photo: Image,
  isOutOfTime: () => boolean,
): Promise<Phrase[]> {
  const { image, quads: found } = await findText(detection, photo);
  // One at a time, since the library pads all lines of a batch to the longest.
  const read: Read = async (points) => {
    if (isOutOfTime()) throw new Unusable('too_large');
    const box = { ...points[0], width: lengthOf(points), height: heightOf(points), points };
    const [result] = await recognition.run(image, [box]);
    return { text: result?.text ?? '', confidence: result?.confidence ?? 0 };
  };

  const axis = axisOf(found);
  const quads = found.map((quad) => facing(quad, axis));
  if (sumOf(quads, textLength) > MAX_TEXT_LENGTH) throw new Unusable('too_large');
  const isTurned = await isUpsideDown(quads, read);
  const phrases: Phrase[] = [];
  for (const quad of isTurned ? quads.map(upsideDown) : quads)
    phrases.push({ ...(await read(quad)), ...levelled(quad, isTurned ? axis + Math.PI : axis) });
  return phrases;
}

async function isUpsideDown(quads: Quad[], read: Read): Promise<boolean> {
  const misfit = (quad: Quad): number => Math.abs(textLength(quad) - TRIAL_LENGTH);
  let lead = 0;
  for (const quad of quads.toSorted((a, b) => misfit(a) - misfit(b)).slice(0, MAX_TRIALS)) {
    lead += (await read(upsideDown(quad))).confidence - (await read(quad)).confidence;
    if (Math.abs(lead) >= CLEAR_LEAD) break;
  }
  return lead > 0;
}
