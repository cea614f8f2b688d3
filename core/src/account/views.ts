import { myChildren } from '../children/rows';
import { activeMembers, Group } from '../groups/rows';
import type { PersonId } from '../ids';
import type { View } from '../sync/source';

/** What deleting an account does to others, by name. */
interface LeftBehind {
  erasedGroups: string[];
  deletedChildren: string[];
  newAdmins: { group: string; admin: string }[];
}

export function leftBehindBy(view: View, me: PersonId): LeftBehind {
  const groups = view.all(Group).map(({ id, data }) => ({
    name: data.name,
    others: activeMembers(view, id).flatMap((member) => (member.id === me ? [] : member.data)),
  }));
  return {
    erasedGroups: groups.flatMap(({ name, others }) => (others.length === 0 ? name : [])),
    deletedChildren: myChildren(view, me).flatMap(({ data }) =>
      data.guardians.length === 1 ? data.name : [],
    ),
    newAdmins: groups.flatMap(({ name, others }) =>
      others[0] && others.every(({ role }) => role !== 'admin') ? { group: name, admin: others[0].name } : [],
    ),
  };
}
