import { wordPerson } from '@friends/core/groups/views';
import { giversOf } from '@friends/core/kids/access';
import { type PurchaseRow, PurchaseState } from '@friends/core/kids/rows';
import { settlePurchase } from '@friends/core/kids/spending';
import { homeOf } from '@friends/core/sync/space';
import { wordPoints } from '@friends/core/tasks/words';
import { capitalised, joined } from '@friends/core/words';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useDates } from '../../../session/useDates';
import { useIsOffline } from '../../../session/useIsOffline';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Chip } from '../../../ui/Chip';
import { useDialog } from '../../../ui/dialogs';
import type { Glyph } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { showToast } from '../../../ui/toast';
import { RewardPicture } from './RewardPicture';

const STATES: Record<PurchaseState, { words: string; label: string; icon: Glyph }> = {
  waiting: { words: 'Not given yet', label: 'Mark as still to give', icon: Hourglass },
  given: { words: 'Given', label: 'Mark as given', icon: Check },
  refunded: { words: 'Points refunded', label: 'Refund the points', icon: Undo2 },
};

export function PurchaseLine({
  purchase,
  showsBuyer,
}: {
  purchase: PurchaseRow;
  showsBuyer?: boolean;
}): ReactNode {
  const { name, emoji, cost, personId, at, state } = purchase.data;
  const groupId = homeOf(purchase.space);
  const run = useRun();
  const show = useDialog();
  const dates = useDates();
  const isPending = useIsOffline() && purchase.pending !== undefined;
  const buyer = useLive(({ view, personId: me }) => wordPerson(view, groupId, personId, me), [purchase]);
  const isGiver = useLive(({ view, personId: me }) => giversOf(view, purchase).includes(me), [purchase]);

  function settle(to: PurchaseState): void {
    const ref = { groupId, purchaseId: purchase.id };
    if (run(settlePurchase, { ...ref, from: state, to }))
      showToast(STATES[to].words, () => run(settlePurchase, { ...ref, from: to, to: state }));
  }

  function showMenu(): void {
    const actions = PurchaseState.options.map(
      (to) => to !== state && { ...STATES[to], onPress: () => settle(to) },
    );
    show({ type: 'menu', title: `${name} for ${buyer}`, actions });
  }

  return (
    <Row
      title={name}
      detail={joined([
        showsBuyer && capitalised(buyer),
        wordPoints(cost),
        showsBuyer ? dates.day(at) : STATES[state].words,
        isPending && 'Pending',
      ])}
      color={state === 'refunded' ? 'muted' : 'text'}
      leading={<RewardPicture emoji={emoji} />}
      controls={
        isGiver &&
        state === 'waiting' && (
          <Chip label="Give" about={`${name} to ${buyer}`} onPress={() => settle('given')} />
        )
      }
      onPress={isGiver ? showMenu : undefined}
    />
  );
}
