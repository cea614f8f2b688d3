import { z } from 'zod';
import { TheirName } from '../groups/placeholders';
import { PersonId, Uuid } from '../ids';
import { Birthday } from '../people/birthday';
import { Attachment } from '../sync/files';
import { defineKind, type RowOf } from '../sync/row';
import type { Reader, View } from '../sync/source';
import { mainSpace } from '../sync/space';

export const MAX_GUARDIANS = 8;

export const ChildDetails = z.object({ name: TheirName, birthday: Birthday.nullable() });
export type ChildDetails = z.infer<typeof ChildDetails>;

/** In a home of the child's own, under its id. Its guardians read that; a group has a copy on a membership. */
export const Child = defineKind({
  name: 'child',
  schema: ChildDetails.extend({
    personId: PersonId,
    avatar: Attachment.nullable(),
    /** None once the child is deleted or has an account. */
    guardians: z.array(PersonId).max(MAX_GUARDIANS),
    /** As they were called when added, for guardians who know each other in no other way. */
    guardianNames: z.record(z.string(), z.string()).optional(),
    /** The one link by which an account can take the child's place. */
    link: z.object({ id: Uuid, createdBy: PersonId, expiresAt: z.int() }).nullable(),
  }),
  files: ['avatar'],
  grantsAccess: true,
});
export type ChildRow = RowOf<typeof Child>;

export function childOf(reader: Reader, childId: string): ChildRow | undefined {
  return reader.get(Child, mainSpace(childId), childId);
}

/** By name. */
export function myChildren(view: View, me: PersonId): ChildRow[] {
  return view
    .all(Child)
    .filter(({ data }) => data.guardians.includes(me))
    .sort((a, b) => a.data.name.localeCompare(b.data.name));
}
