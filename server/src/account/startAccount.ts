import type { Duties, Services } from '../Services';
import { createConfirmations } from './confirmations';
import { startDeletion } from './deletion';
import { serveDownload } from './download/serveDownload';
import { serveAddresses } from './serveAddresses';
import { serveDevices } from './serveDevices';

export function startAccount(services: Services): Duties {
  const confirmations = createConfirmations(services);
  serveAddresses(services, confirmations);
  serveDevices(services);
  serveDownload(services);
  return startDeletion(services, confirmations);
}
