import { maySetRewards } from '@friends/core/kids/access';
import { wordPoints } from '@friends/core/tasks/words';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useLive } from '../../../session/useLive';
import { Card } from '../../../ui/Card';
import { useDialog } from '../../../ui/dialogs';
import { Chevron, Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Tile } from '../../../ui/Tile';
import { TOOLS } from '../../groups/emblems';
import { useRewardForm } from './RewardForm';
import { RewardMenu } from './RewardMenu';
import { RewardPicture } from './RewardPicture';
import { useRewards } from './useRewards';

export function Rewards({ groupId }: { groupId: string }): ReactNode {
  const show = useDialog();
  const showForm = useRewardForm(groupId);
  const rewards = useRewards(groupId);
  const maySet = useLive(({ view, personId }) => maySetRewards(view, groupId, personId), [groupId]);
  const isEmpty = rewards.length === 0;
  return (
    <Section title="Rewards">
      <Card>
        {rewards.map((reward) => (
          <Row
            key={reward.id}
            title={reward.data.name}
            detail={wordPoints(reward.data.cost)}
            leading={<RewardPicture emoji={reward.data.emoji} />}
            trailing={<Chevron />}
            onPress={() =>
              show({
                type: 'custom',
                title: reward.data.name,
                render: (close) => <RewardMenu reward={reward} maySet={maySet} close={close} />,
              })
            }
          />
        ))}
        {maySet && (
          <Row
            title="Add a reward"
            detail={isEmpty && 'Something to save up for, such as an ice cream or choosing the film'}
            leading={<Tile emblem={{ ...TOOLS.kids, icon: Plus }} />}
            onPress={showForm}
          />
        )}
        {!maySet && isEmpty && (
          <Row
            title="No rewards yet"
            detail="Ask a guardian or an admin to add one"
            leading={<Tile emblem={TOOLS.kids} />}
          />
        )}
      </Card>
    </Section>
  );
}
