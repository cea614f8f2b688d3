import type { Duties, Services } from '../Services';
import { createConfirmations } from './confirmations';
import { startDeletion } from './deletion';
import { serveDownload } from './download/serveDownload';
import { serveAddresses } from './serveAddresses';
import { serveOverview } from './serveOverview';

export function startAccount(services: Services): Duties {
  const confirmations = createConfirmations(services);
  serveAddresses(services, confirmations);
  serveOverview(services, confirmations);
  serveDownload(services);
  return startDeletion(services, confirmations);
}
