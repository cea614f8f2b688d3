import type { Tool } from '../groups/tools';
import type { AlertKind } from '../notifications/alert';
import type { NewsType } from '../notifications/wording';
import { Activity } from './rows';
import { storyOf } from './views';

const KINDS: Partial<Record<Tool, AlertKind>> = {
  calendar: 'events',
  expenses: 'expenses',
  photos: 'photos',
  trip: 'trips',
  draws: 'draws',
  tasks: 'tasks',
  menu: 'menu',
};

const activity: NewsType = {
  word(reader, { space, id }, me) {
    const row = reader.get(Activity, space, id);
    const story = row && storyOf(reader, row, me);
    if (!story) return undefined;
    const { sentence, path, tool } = story;
    const body = [sentence, story.particularsFor?.(me)].filter(Boolean).join(': ');
    return { kind: (tool && KINDS[tool]) ?? 'group', body, path, tool };
  },
};

export const activityNews = { activity };
