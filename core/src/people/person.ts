import type { PersonId } from '../ids';
import type { Attachment } from '../sync/files';

/** Someone as a screen shows them. Nothing that names a person assumes that they have an account. */
export interface Person {
  id: PersonId;
  name: string;
  avatar?: Attachment | null;
  /** Absent for someone with an account. */
  type?: 'child' | 'placeholder' | 'deleted';
}
