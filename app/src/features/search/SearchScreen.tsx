import { friendsOf, myPairs } from '@friends/core/friends/views';
import { myGroups } from '@friends/core/groups/views';
import { findItems, type ItemList, listItems } from '@friends/core/search/items';
import { parseQuery, type Query } from '@friends/core/search/match';
import type { SearchScope } from '@friends/core/search/scope';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import type { Emblem } from '../../ui/Tile';
import { useGroup } from '../groups/useGroups';
import { ItemResults } from './ItemResults';
import { MessageResults } from './MessageResults';
import { chatsIn } from './MessageSearch';
import { SearchBar } from './SearchBar';
import { useMessageSearch } from './useMessageSearch';

const EMBLEMS: readonly Emblem[] = [{ icon: Search, hue: 'amber' }];

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactNode {
  const { groupId, chatId } = route.params ?? {};
  const go = useGo();
  const { now } = useDates();
  const [typed, setTyped] = useState('');
  // The results may lag behind the field, never the field behind the fingers.
  const text = useDeferredValue(typed.trim());
  const query = useMemo(() => parseQuery(text), [text]);
  const groupName = useGroup(groupId ?? '')?.data.name;
  const place = useLive(
    (live) => (chatId ? chatsIn(live, { groupId, chatId })[0]?.title : groupName),
    [chatId, groupId, groupName],
  );
  const lists = useLive(
    ({ view, personId: me, toolsOff }) => {
      const groups = chatId ? [] : myGroups(view, me).filter(({ id }) => id === (groupId ?? id));
      const beyondGroups = groupId ? {} : { friends: friendsOf(view, me), pairs: myPairs(view, me) };
      return listItems({ reader: view, groups, me, now, ...beyondGroups }, toolsOff.value);
    },
    [chatId, groupId, now],
  );
  const widen = useCallback(() => navigation.replaceParams({}), [navigation]);

  if (groupId && !place) return <Missing what={chatId ? 'chat' : 'group'} groupId={groupId} />;
  const label = place ? `Search ${chatId ? 'messages in ' : ''}${place}` : 'Search';
  return (
    <Screen header={<SearchBar label={label} value={typed} onChange={setTyped} onBack={go.back} />}>
      {query.length > 0 ? (
        <Results {...{ text, query, lists, groupId, chatId, widen }} />
      ) : (
        <EmptyState
          emblems={EMBLEMS}
          title={chatId ? 'Find a message' : 'Find a message, a plan or a person'}
          body="Type a word or two. Captions, file names and polls count too."
        />
      )}
    </Screen>
  );
}

interface ResultsProps extends SearchScope {
  text: string;
  query: Query;
  lists: readonly ItemList[];
  widen: () => void;
}

const Results = memo(function Results({ text, query, lists, widen, ...scope }: ResultsProps): ReactNode {
  const items = useMemo(() => findItems(query, lists), [lists, query]);
  const messages = useMessageSearch(text, query, scope);
  const { found, status, failure } = messages;

  if (items.length + found.length === 0 && status === 'complete' && !failure)
    return (
      <EmptyState emblems={EMBLEMS} title="Nothing found" body="Check the spelling, or try fewer words.">
        {scope.groupId !== undefined && (
          <Button variant="secondary" label="Search everywhere" onPress={widen} />
        )}
      </EmptyState>
    );
  return (
    <>
      {items.map((list) => (
        <ItemResults key={list.heading} {...list} query={query} />
      ))}
      <MessageResults {...messages} query={query} showsChat={!scope.chatId} />
    </>
  );
});
