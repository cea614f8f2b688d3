import type { SearchScope } from '@friends/core/search/scope';
import Search from 'lucide-react-native/icons/search';
import { useGo } from '../../navigation/useGo';
import type { Action } from '../../ui/Button';

/** For a header. Without a scope it searches everything. */
export function useSearchAction({ groupId, chatId }: SearchScope = {}): Required<Action> {
  const go = useGo();
  const scope = { ...(groupId && { groupId }), ...(chatId && { chatId }) };
  return { label: 'Search', icon: Search, onPress: () => go.to('Search', scope) };
}
