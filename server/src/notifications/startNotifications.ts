import { handle } from '../jobs/handle';
import type { Duties, Services } from '../Services';
import { AlertQueue } from './AlertQueue';
import { composeAlerts } from './composeAlerts';
import { Dispatcher } from './Dispatcher';
import { checkReceipts, followUp } from './followUp';
import { checkReceiptsJob, sendAlertsJob } from './jobs';
import { serveNotifications } from './routes';

export async function startNotifications(services: Services): Promise<Duties> {
  const { engine, notifier } = services;
  const dispatcher = new Dispatcher(notifier, (sent) => followUp(services, sent), engine);
  const queue = new AlertQueue(engine);
  serveNotifications(services, () => queue.forget());
  engine.commitHooks.push(queue.onCommit);
  return {
    jobs: {
      ...handle(sendAlertsJob, (bulletin, number) => dispatcher.add(number, composeAlerts(engine, bulletin))),
      ...handle(checkReceiptsJob, ({ sent }) => checkReceipts(services, sent)),
    },
    close: () => dispatcher.close(),
  };
}
