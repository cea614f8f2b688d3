import { z } from 'zod';
import { Attachment } from '../sync/files';
import { defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { requiredText } from '../text';

export const PersonName = requiredText(60, 'Enter your name.');

/** In the person's own home, under their id. Others see the copy on a membership. */
export const Profile = defineKind({
  name: 'profile',
  schema: z.object({ name: PersonName, avatar: Attachment.nullish() }),
  files: ['avatar'],
  grantsAccess: true,
});

/** Undefined until the person has given their name. */
export function profileOf(reader: Reader, personId: string): RowOf<typeof Profile> | undefined {
  return reader.get(Profile, mainSpace(personId), personId);
}
