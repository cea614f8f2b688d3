import type { Teller, Telling } from '../activity/story';
import { groupPath } from '../paths';
import { memberOf } from './rows';

const aboutGroup =
  (word: (telling: Telling) => string): Teller =>
  (telling) => ({ sentence: word(telling), path: groupPath(telling.groupId) });

export const groupTellers = {
  groupCreated: aboutGroup(({ actor }) => `${actor} created the group`),
  groupRenamed: aboutGroup(({ actor }) => `${actor} renamed the group`),
  coverChanged: aboutGroup(({ actor }) => `${actor} changed the cover`),
  groupDeleted: aboutGroup(({ actor }) => `${actor} deleted the group`),
  groupRestored: aboutGroup(({ actor }) => `${actor} restored the group`),
  joined: aboutGroup(({ nameOf, subjectId }) => `${nameOf(subjectId).replace(/^you$/, 'You')} joined`),
  personAdded: aboutGroup(({ actor, nameOf, subjectId }) => `${actor} added ${nameOf(subjectId)}`),
  personClaimed: aboutGroup(
    ({ reader, groupId, nameOf, subjectId }) =>
      `${memberOf(reader, groupId, subjectId)?.data.name}’s place was taken by ${nameOf(subjectId)}`,
  ),
  left: aboutGroup(({ actor }) => `${actor} left`),
  removed: aboutGroup(({ actor, nameOf, subjectId }) => `${actor} removed ${nameOf(subjectId)}`),
};
