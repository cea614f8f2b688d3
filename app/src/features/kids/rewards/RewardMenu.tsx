import { mayActFor } from '@friends/core/groups/access';
import { addReward, deleteReward } from '@friends/core/kids/rewards';
import type { RewardRow } from '@friends/core/kids/rows';
import { whyNotFor } from '@friends/core/kids/spending';
import { homeOf } from '@friends/core/sync/space';
import { wordPoints } from '@friends/core/tasks/words';
import Gift from 'lucide-react-native/icons/gift';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useClient, useSession } from '../../../session/contexts';
import { useRun } from '../../../session/useRun';
import { MenuBody } from '../../../ui/dialogs';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { wordError } from '../../../wording/errors';
import { useScores } from '../useScores';
import { useRewardForm } from './RewardForm';
import { useBuy } from './useBuy';

interface RewardMenuProps {
  reward: RewardRow;
  maySet: boolean;
  close: () => void;
}

export function RewardMenu({ reward, maySet, close }: RewardMenuProps): ReactNode {
  const groupId = homeOf(reward.space);
  const cost = wordPoints(reward.data.cost);
  const { view, personId: me } = useSession();
  const client = useClient();
  const run = useRun();
  const buy = useBuy(reward);
  const showForm = useRewardForm(groupId);
  const buyers = useScores(groupId).filter(
    ({ person }) => mayActFor(view, groupId, me, person.id) && !whyNotFor(view, reward, person.id),
  );
  const refusal = buyers.length === 0 && whyNotFor(view, reward, me);

  function remove(): void {
    if (run(deleteReward, { groupId, rewardId: reward.id }))
      showToast('Reward deleted', () =>
        run(addReward, { groupId, rewardId: client.newId(), reward: reward.data }),
      );
  }

  const actions = [
    ...buyers.map(({ person, left }) => ({
      key: person.id,
      label: `Spend ${reward.data.cost} of ${person.id === me ? 'your' : `${person.name}’s`} ${wordPoints(left)}`,
      icon: Gift,
      onPress: () => buy(person.id) && showToast(`${cost} spent`),
    })),
    maySet && { label: 'Edit reward', icon: Pencil, onPress: () => showForm(reward) },
    maySet && { label: 'Delete reward', icon: Trash, isDestructive: true, onPress: remove },
  ];
  return (
    <>
      <Text color="muted">{`It costs ${cost}. ${refusal ? wordError(refusal) : ''}`}</Text>
      {actions.some(Boolean) && <MenuBody actions={actions} close={close} />}
    </>
  );
}
