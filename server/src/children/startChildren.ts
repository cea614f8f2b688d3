import type { Duties, Services } from '../Services';
import { childJobs } from './jobs';
import { serveChildLinks } from './serveChildLinks';

export function startChildren(services: Services): Duties {
  serveChildLinks(services);
  return { jobs: childJobs(services) };
}
