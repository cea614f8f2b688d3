import type { Tool } from '../groups/tools';
import type { PersonId } from '../ids';
import type { Reader } from '../sync/source';

/** An activity in words, for the group's list and for alerts alike. */
export interface Story {
  /** Such as "Bo planned Taco night". */
  sentence: string;
  /** The address of the screen that shows it. */
  path: string;
  /** Absent if it is about the group itself. */
  tool?: Tool;
  /** What an alert adds to the sentence, such as when and where. */
  particularsFor?(me: PersonId): string | undefined;
}

export interface Telling {
  reader: Reader;
  groupId: string;
  /** "You" or a name. */
  actor: string;
  subjectId: string;
  part?: string;
  count: number;
  /** "you" or a name. */
  nameOf(personId: string): string;
}

/** Undefined once what it was about is gone. */
export type Teller = (telling: Telling) => Story | undefined;
