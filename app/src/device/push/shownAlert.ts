import type { Alert } from '@friends/core/notifications/alert';

const MAX_LINES = 5;

/** Of the alerts that say that a button's command still waits in the outbox. */
export const WAITING_TAG = 'waiting';

/** One notification: the newest alert of a tag, with the latest few as its lines, newest first. */
export interface ShownAlert {
  alert: Alert;
  lines: Pick<Alert, 'id' | 'at' | 'body'>[];
}

export const isShownIn = (shown: ShownAlert | undefined, alert: Alert): boolean =>
  shown?.lines.some(({ id }) => id === alert.id) ?? false;

/** Pushes can arrive twice, and out of order. */
export function addTo(shown: ShownAlert | undefined, alert: Alert): ShownAlert {
  if (shown && isShownIn(shown, alert)) return shown;
  const { id, at, body } = alert;
  return {
    alert: shown && shown.alert.at > at ? shown.alert : alert,
    lines: [{ id, at, body }, ...(shown?.lines ?? [])].sort((a, b) => b.at - a.at).slice(0, MAX_LINES),
  };
}

/** A folded notification shows only its first line. */
export const bodyOf = ({ lines }: ShownAlert): string => lines.map(({ body }) => body).join('\n');
