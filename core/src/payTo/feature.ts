import type { Feature } from '../sync/model';
import { removeWayToPay, setWayToPay, sharePayTo } from './commands';
import { PayTo, SharedPayTo } from './rows';

export const payTo: Feature = {
  kinds: [PayTo, SharedPayTo],
  commands: [setWayToPay, removeWayToPay, sharePayTo],
};
