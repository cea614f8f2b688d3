import { EVERYONE } from '@friends/core/chat/mentions';
import type { Person } from '@friends/core/people/person';
import { useState } from 'react';
import { useSession } from '../../../session/contexts';
import { useMembers } from '../../groups/useGroups';
import type { Writing } from './drafts';

const MAX_SUGGESTIONS = 12;
/** An @ that starts a word, and what was typed after it. A space ends it until the next letter. */
const BEGUN = /(?:^|[\s(])@([^@\n]{0,60}[^@\s])?$/;

const plain = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Where the caret is after typing. Platforms report the selection before the text, after it or not at all. */
function endOfChange(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shorter && before[head] === after[head]) head++;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.length - tail;
}

export type Suggestion = Person | typeof EVERYONE;

interface Mentioning {
  suggested: Suggestion[];
  pick: (suggestion: Suggestion) => void;
  type: (text: string) => void;
}

export function useMentions(
  groupId: string,
  writing: Writing,
  write: (writing: Writing) => void,
): Mentioning {
  const { personId: me } = useSession();
  const members = useMembers(groupId);
  const [caret, setCaret] = useState(Infinity);
  const { text, mentions = [] } = writing;
  const before = text.slice(0, caret);
  const begun = BEGUN.exec(before);
  const typed = begun?.[1] ?? '';
  const fits = ({ id, name }: Person): boolean => id !== me && ` ${plain(name)}`.includes(` ${plain(typed)}`);
  const all: Suggestion[] = members.length > 2 && EVERYONE.startsWith(plain(typed)) ? [EVERYONE] : [];

  return {
    suggested: begun ? [...members.filter(fits).slice(0, MAX_SUGGESTIONS), ...all] : [],
    pick(suggestion) {
      const { id: personId, name } = suggestion === EVERYONE ? { id: undefined, name: EVERYONE } : suggestion;
      const start = `${before.slice(0, before.length - typed.length)}${name} `;
      setCaret(start.length);
      write({
        text: start + text.slice(caret).replace(/^ /, ''),
        mentions: personId
          ? [...mentions.filter((mention) => mention.personId !== personId), { personId, name }]
          : mentions,
      });
    },
    type(next) {
      setCaret(endOfChange(text, next));
      write({ text: next });
    },
  };
}
