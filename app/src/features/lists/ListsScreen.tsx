import { currentLists } from '@friends/core/lists/views';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { ToolPage } from '../groups/ToolPage';
import { DeletedLists } from './DeletedLists';
import { ListLinks } from './ListLinks';
import { NoLists } from './NoLists';

/** One group's lists. */
export function ListsScreen({ route }: ScreenProps<'Lists'>): ReactNode {
  const { groupId } = route.params;
  const go = useGo();
  const { now } = useDates();
  const lists = useLive(({ view }) => currentLists(view, groupId, now), [groupId, now]);
  return (
    <ToolPage
      tool="lists"
      groupId={groupId}
      title="Lists"
      footer={
        lists.length > 0 && (
          <Button label="New list" icon={Plus} onPress={() => go.to('NewList', { groupId })} />
        )
      }
    >
      {lists.length > 0 ? <ListLinks lists={lists} /> : <NoLists groupId={groupId} />}
      <DeletedLists groupId={groupId} />
    </ToolPage>
  );
}
