import type { Tool } from '../groups/tools';
import type { PersonId } from '../ids';
import type { News } from '../sync/news';
import type { Reader } from '../sync/source';
import type { Alert } from './alert';

/** A feature's news as one person would read it. Whether they want it is decided in `rules.ts`. */
export interface Wording extends Pick<Alert, 'kind' | 'body' | 'path' | 'buttons'> {
  /** What it is about within its group, such as a chat's name. */
  topic?: string | null;
  /** The path unless given. */
  tag?: string;
  /** There is no alert while this tool is off. */
  tool?: Tool;
  /** It names or answers the person. */
  isMention?: boolean;
  isMuted?: boolean;
}

export interface NewsType {
  /** For news that the server makes in a person's name, such as their own reminder. */
  reachesActor?: true;
  /** From the rows as they are now. Undefined once the news is no longer true. */
  word(reader: Reader, news: News, me: PersonId, now: number): Wording | undefined;
}
