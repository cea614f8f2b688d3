import type { Currency } from '@friends/core/money/currency';
import { scanReceiptEndpoint } from '@friends/core/receipts/endpoints';
import { type FileId, uploaderOf } from '@friends/core/sync/files';
import { HOUR, MINUTE, SECOND } from '@friends/core/time/durations';
import { LRUCache } from 'lru-cache';
import { ApiFailure } from '../http/ApiFailure';
import { createRateLimits } from '../http/rateLimits';
import { serve } from '../http/serve';
import { Turns } from '../http/Turns';
import type { Duties, Services } from '../Services';
import { Scanner, type ScanOutcome } from './Scanner';
import { checkScannable, loadUploadedPhoto } from './uploadedPhoto';

export const SCANS_PER_HOUR = 60;
const MAX_UNFINISHED = 30;
/** Well within the time that a device waits for an answer. */
export const PATIENCE_MS = 10 * SECOND;

export function startReceipts(services: Services): Duties {
  const { http, devices, db, settings, clock } = services;
  const rateLimits = createRateLimits({ db, secret: settings.secret, clock });
  const scanner = new Scanner(clock, http.log);
  const turns = new Turns();
  /** Whoever asks again joins the same scan. */
  const scans = new LRUCache<string, Promise<ScanOutcome>>({
    max: 200,
    ttl: 10 * MINUTE,
    ttlAutopurge: true,
  });
  let unfinished = 0;

  async function scan(fileId: FileId, expectedCurrency: Currency): Promise<ScanOutcome> {
    if (unfinished >= MAX_UNFINISHED) throw new ApiFailure('too_many_requests');
    unfinished++;
    try {
      const personId = uploaderOf(fileId);
      await rateLimits.spend([{ key: `receipts ${personId}`, max: SCANS_PER_HOUR, period: HOUR }]);
      return await turns.take(personId, () =>
        scanner.scan(() => loadUploadedPhoto(services, fileId), expectedCurrency),
      );
    } finally {
      unfinished--;
    }
  }

  function scanOnce(fileId: FileId, expectedCurrency: Currency): Promise<ScanOutcome> {
    const key = fileId + expectedCurrency;
    const outcome = scans.get(key) ?? scan(fileId, expectedCurrency);
    scans.set(key, outcome);
    outcome.catch(() => scans.delete(key));
    return outcome;
  }

  serve(http, scanReceiptEndpoint, async ({ fileId, expectedCurrency }, request) => {
    const { personId } = await devices.authenticate(request);
    if (uploaderOf(fileId) !== personId) throw new ApiFailure('not_found');
    await checkScannable(services, fileId);
    const outcome = await new Promise<ScanOutcome | 'reading'>((resolve, reject) => {
      const stopWaiting = clock.after(PATIENCE_MS, () => resolve('reading'));
      scanOnce(fileId, expectedCurrency).finally(stopWaiting).then(resolve, reject);
    });
    if (outcome === 'reading' || !('refusal' in outcome)) return outcome;
    const isTooMuch = outcome.refusal === 'too_large' || outcome.refusal === 'too_many_pixels';
    throw new ApiFailure(isTooMuch ? 'too_large' : 'file_unreadable');
  });

  return { close: () => scanner.close() };
}
