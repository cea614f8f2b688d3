import { albumTellers } from '../albums/activity';
import { chatTellers } from '../chat/activity';
import { eventTellers } from '../events/activity';
import { groupTellers } from '../groups/activity';
import { personIn } from '../groups/views';
import { PersonId } from '../ids';
import type { Thread } from '../sync/row';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import { Activity, type ActivityRow, type ActivityType } from './rows';
import type { Story, Teller } from './story';

const TELLERS: Record<ActivityType, Teller | undefined> = {
  ...groupTellers,
  ...chatTellers,
  ...eventTellers,
  ...albumTellers,
};

export const activityThread = (groupId: string): Thread => ({
  space: mainSpace(groupId),
  kind: Activity.name,
  parent: '',
});

/** Undefined if its subject is gone, or if it is of a type that only a newer app knows. */
export function storyOf(reader: Reader, { space, data }: ActivityRow, me: PersonId): Story | undefined {
  const groupId = homeOf(space);
  const nameOf = (id: string): string =>
    id === me ? 'you' : personIn(reader, groupId, PersonId.parse(id)).name;
  return TELLERS[data.type]?.({
    reader,
    groupId,
    actor: data.actorId === me ? 'You' : nameOf(data.actorId),
    subjectId: data.subjectId ?? groupId,
    count: data.count ?? 1,
    nameOf,
  });
}
