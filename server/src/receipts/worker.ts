import { readReceipt } from '@friends/core/receipts/readReceipt';
import { Unusable } from '../files/prepare/Prepared';
import { decodePhoto } from './recognise/decodePhoto';
import { loadModels, type Models } from './recognise/models';
import { recognise } from './recognise/recognise';
import type { ScanOutcome, ScanTask } from './Scanner';

let models: Models | undefined;

export async function scan({ photo, expectedCurrency, now, stopFlag }: ScanTask): Promise<ScanOutcome> {
  try {
    const image = await decodePhoto(Buffer.from(photo.buffer, photo.byteOffset, photo.length));
    models ??= await loadModels();
    const phrases = await recognise(models, image, () => Atomics.load(stopFlag, 0) === 1);
    return readReceipt(phrases, expectedCurrency, now);
  } catch (error) {
    if (error instanceof Unusable) return { refusal: error.reason };
    throw error;
  }
}
