import { handle } from '../jobs/handle';
import type { Duties, Services } from '../Services';
import { composeAlerts } from './composeAlerts';
import { Dispatcher } from './Dispatcher';
import { checkReceipts, followUp } from './followUp';
import { checkReceiptsJob, sendAlertsJob } from './jobs';
import { queueAlerts } from './queueAlerts';
import { serveNotifications } from './routes';

export async function startNotifications(services: Services): Promise<Duties> {
  const { engine, notifier } = services;
  const dispatcher = new Dispatcher(notifier, (sent) => followUp(services, sent), engine);
  serveNotifications(services);
  engine.commitHooks.push(queueAlerts(engine));
  return {
    jobs: {
      ...handle(sendAlertsJob, (bulletin, number) => dispatcher.add(number, composeAlerts(engine, bulletin))),
      ...handle(checkReceiptsJob, ({ sent }) => checkReceipts(services, sent)),
    },
    close: () => dispatcher.close(),
  };
}
