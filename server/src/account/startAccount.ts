import type { Duties, Services } from '../Services';
import { createConfirmations } from './confirmations';
import { serveAddresses } from './serveAddresses';
import { serveDevices } from './serveDevices';

export function startAccount(services: Services): Duties {
  const confirmations = createConfirmations(services);
  serveAddresses(services, confirmations);
  serveDevices(services);
  return {};
}
