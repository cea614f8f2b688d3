import {
  DOWNLOAD_NAME,
  DOWNLOAD_PATH,
  DOWNLOADS_PER_HOUR,
  mayDownloadEndpoint,
} from '@friends/core/account/endpoints';
import type { PersonId } from '@friends/core/ids';
import { HOUR } from '@friends/core/time/durations';
import { sendZip, ZIP_ROUTE } from '../../files/sendZip';
import { createRateLimits, type Limit } from '../../http/rateLimits';
import { serve } from '../../http/serve';
import type { Services } from '../../Services';
import { Download } from './Download';

const limitsOf = (personId: PersonId): Limit[] => [
  { key: `downloads by ${personId}`, max: DOWNLOADS_PER_HOUR, period: HOUR },
];

export function serveDownload(services: Services): void {
  const { http, db, devices, settings, clock } = services;
  const rateLimits = createRateLimits({ db, secret: settings.secret, clock });

  serve(http, mayDownloadEndpoint, async (_input, request) => {
    const limits = limitsOf((await devices.authenticate(request)).personId);
    await rateLimits.spend(limits);
    await rateLimits.refund(limits);
    return null;
  });

  http.get(DOWNLOAD_PATH, ZIP_ROUTE, async (request, reply) => {
    const { personId } = await devices.authenticate(request);
    await rateLimits.spend(limitsOf(personId));
    return sendZip(reply, DOWNLOAD_NAME, new Download(services, personId).entries());
  });
}
