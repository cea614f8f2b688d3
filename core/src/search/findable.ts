import type { PairRow } from '../friends/rows';
import type { GroupRow } from '../groups/rows';
import type { Tool } from '../groups/tools';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';

/** Something on the device that search can find. */
export interface Item {
  /** Unique within its list. */
  key: string;
  title: string;
  /** Searched along with the title, and shown where they match. */
  otherTexts?: readonly string[];
  /** Shown but not searched, such as its group's name. */
  note?: string;
  /** The address of the screen that shows it. */
  path: string;
  group?: GroupRow;
  /** It is pictured by its person, else by its date, else by its group. */
  person?: Person;
  at?: number;
}

export interface Looking {
  reader: Reader;
  /** Those being searched that show the list's tool. */
  groups: readonly GroupRow[];
  /** Absent when one group is searched. */
  friends?: readonly Person[];
  pairs?: readonly PairRow[];
  me: PersonId;
  now: number;
}

/** One heading of the results. A feature writes this in its `search.ts` and lists it in `items.ts`. */
export interface Findable {
  heading: string;
  tool?: Tool;
  /** The likeliest first. */
  list(looking: Looking): Item[];
}
