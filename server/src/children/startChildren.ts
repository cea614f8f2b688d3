import type { Duties, Services } from '../Services';
import { childJobs } from './jobs';

export function startChildren(services: Services): Duties {
  return { jobs: childJobs(services) };
}
