import type { Answer } from '../events/rows';
import { isOver, myAnswer, nearestPlans, type Plan, plansOn, upcomingPlans } from '../events/views';
import { eventPath } from '../paths';
import type { AgendaSource, Entry, Outlook } from './entry';

export interface EventEntry extends Entry {
  kind: 'event';
  plan: Plan;
}

const STATES: Partial<Record<Answer | 'none', Entry['state']>> = { none: 'unanswered', no: 'declined' };

function entryOf({ view, me }: Outlook, plan: Plan): EventEntry {
  const { groupId, group, event, occurrence, when } = plan;
  const path = eventPath(groupId, event.id, occurrence.key);
  const state = occurrence.cancelled ? 'cancelled' : STATES[myAnswer(view, plan, me) ?? 'none'];
  return {
    kind: 'event',
    key: path,
    subjectId: event.id,
    title: occurrence.title,
    when,
    path,
    group,
    state,
    plan,
  };
}

const homesOf = ({ groups, withOwn, me }: Outlook): string[] => [
  ...groups.map(({ id }) => id),
  ...(withOwn ? [me] : []),
];

export const eventSource: AgendaSource<EventEntry> = {
  tool: 'calendar',
  on: (outlook, days) =>
    plansOn(outlook.view, homesOf(outlook), days, outlook.zone).map((plan) => entryOf(outlook, plan)),
  next: (outlook, now) =>
    upcomingPlans(outlook.view, homesOf(outlook), now, outlook.zone).map((plan) => entryOf(outlook, plan)),
};

/** Those with nothing more to come, as they are over or cancelled. Latest first. */
export function endedEvents(outlook: Outlook, now: number): EventEntry[] {
  return nearestPlans(outlook.view, homesOf(outlook), now, outlook.zone)
    .filter(({ when, occurrence }) => occurrence.cancelled ?? isOver(when, now))
    .reverse()
    .map((plan) => entryOf(outlook, plan));
}
