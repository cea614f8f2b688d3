import { fold } from '@friends/core/fold';
import type { Person } from '@friends/core/people/person';
import { matches, parseQuery } from '@friends/core/search/match';
import { MAX_QUERY_LENGTH } from '@friends/core/search/scope';
import { type ReactNode, useState } from 'react';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

/** Fewer than this are found at a glance. */
const WORTH_SEARCHING = 3;

/** A search field for a list of friends, and those that it leaves. */
export function useNameFilter<Listed extends Person>(
  friends: readonly Listed[],
): { field: ReactNode; found: readonly Listed[] } {
  const [typed, setTyped] = useState('');
  const query = parseQuery(typed);
  const found = query.length > 0 ? friends.filter(({ name }) => matches(query, fold(name))) : friends;
  const field = (typed !== '' || friends.length >= WORTH_SEARCHING) && (
    <>
      <TextField
        label="Search friends"
        role="searchbox"
        placeholder="Name"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        value={typed}
        onChange={setTyped}
      />
      {found.length === 0 && (
        <Text role="status" color="muted">
          None of your friends has that name.
        </Text>
      )}
    </>
  );
  return { field, found };
}
