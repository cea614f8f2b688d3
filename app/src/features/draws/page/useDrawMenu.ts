import { refOf } from '@friends/core/draws/access';
import { deleteDraw } from '@friends/core/draws/commands';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useGo } from '../../../navigation/useGo';
import { useRun } from '../../../session/useRun';
import { useDialog } from '../../../ui/dialogs';
import { useShowInChat } from '../../cards/useShowInChat';
import { cardOf, type ShownDraw } from '../useDraws';
import { useTakeOutOfDraw } from './useTakeOutOfDraw';

/** Returns a function that shows what this person can do with the draw, if there is anything. */
export function useDrawMenu({ draw, stage, me, isOrganiser }: ShownDraw): (() => void) | undefined {
  const ref = refOf(draw);
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const takeOut = useTakeOutOfDraw(draw);

  function askToDelete(): void {
    show({
      type: 'confirm',
      title: 'Delete this draw?',
      body: `It disappears for everyone, with its wishes${stage === 'open' ? '' : ' and names'}. This can’t be undone.`,
      action: { label: 'Delete', onPress: () => run(deleteDraw, ref) && go.back() },
    });
  }

  const actions = [
    useShowInChat(ref.groupId, cardOf(draw.id)),
    isOrganiser && { label: 'Edit draw', icon: Pencil, onPress: () => go.to('EditDraw', ref) },
    me !== undefined && stage === 'drawn' && takeOut(me),
    isOrganiser && { label: 'Delete draw', icon: Trash, isDestructive: true, onPress: askToDelete },
  ];
  return actions.some(Boolean) ? () => show({ type: 'menu', title: draw.data.title, actions }) : undefined;
}
