import { refOf } from '@friends/core/draws/access';
import { joinDraw, leaveDraw } from '@friends/core/draws/joining';
import type { Participant } from '@friends/core/draws/participants';
import type { DrawRow } from '@friends/core/draws/rows';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useSession } from '../../../session/contexts';
import { useRun } from '../../../session/useRun';
import type { Action } from '../../../ui/Button';
import { useDialog } from '../../../ui/dialogs';
import { showToast } from '../../../ui/toast';

/** For a menu. It asks first where there is no way back: after the draw, and when a link would end. */
export function useTakeOutOfDraw(draw: DrawRow): (person: Participant) => Action & { isDestructive: true } {
  const { personId: me } = useSession();
  const run = useRun();
  const show = useDialog();
  return ({ id: personId, name, entry }) => {
    const label = personId === me ? 'Drop out' : 'Take out of the draw';
    const leave = (): boolean => run(leaveDraw, { ...refOf(draw), personId });

    function onPress(): void {
      if (draw.data.drawnAt || entry.data.link)
        show({
          type: 'confirm',
          title: personId === me ? 'Drop out of this draw?' : `Take ${name} out?`,
          body: draw.data.drawnAt
            ? 'As few people as possible get a new name. There is no way back in.'
            : 'Their link will stop working.',
          action: { label, onPress: leave },
        });
      else if (leave())
        showToast('Out of the draw', () => run(joinDraw, { ...refOf(draw), people: [personId] }));
    }

    return { label, icon: UserMinus, isDestructive: true, onPress };
  };
}
