import type { RewardRow } from '@friends/core/kids/rows';
import type { Score } from '@friends/core/kids/scores';
import { wordPoints } from '@friends/core/tasks/words';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDialog } from '../../../ui/dialogs';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { ListSection } from '../../../ui/ListSection';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles } from '../../../ui/theme';
import { TileGrid } from '../../../ui/TileCard';
import { Touchable } from '../../../ui/Touchable';
import { TOOLS } from '../../groups/emblems';
import { RewardPicture } from '../rewards/RewardPicture';
import { useRewards, useVouchers } from '../rewards/useRewards';
import type { OfScore } from '../useScores';
import { BuySheet } from './BuySheet';

export function Shop({ groupId, score }: OfScore): ReactNode {
  const rewards = useRewards(groupId);
  const coming = useVouchers(groupId).toGive.filter(({ data }) => data.personId === score.person.id);
  return (
    <>
      <ListSection title="Coming your way" items={coming}>
        {({ id, data }) => (
          <Row
            key={id}
            title={data.name}
            detail="A grown-up will give it to you"
            leading={<RewardPicture emoji={data.emoji} />}
          />
        )}
      </ListSection>
      {rewards.length > 0 ? (
        <Section title="Spend your points">
          <TileGrid>
            {rewards.map((reward) => (
              <Ware key={reward.id} reward={reward} score={score} />
            ))}
          </TileGrid>
        </Section>
      ) : (
        <EmptyState
          isLarge
          emblems={[{ icon: Gift, hue: 'pink' }]}
          title="No rewards yet"
          body="Tell a grown-up what you would like to save up for."
        />
      )}
    </>
  );
}

function Ware({ reward, score }: { reward: RewardRow; score: Score }): ReactNode {
  const { name, emoji, cost } = reward.data;
  const styles = useStyles();
  const show = useDialog();
  const isInReach = score.left >= cost;
  const render = (close: () => void): ReactNode => <BuySheet reward={reward} score={score} close={close} />;
  return (
    <Touchable
      onPress={() => show({ type: 'custom', title: name, render })}
      style={[styles.ware, isInReach && styles.inReach]}
    >
      <RewardPicture emoji={emoji} size={76} />
      <Text variant="section" centered style={styles.name}>
        {name}
      </Text>
      <View role="img" aria-label={wordPoints(cost)} style={styles.cost}>
        <Icon glyph={TOOLS.kids.icon} color="accent" />
        <Text variant="section">{cost}</Text>
      </View>
      <ProgressBar value={score.left} of={cost} height={8} />
      <Text weight="semibold" color={isInReach ? 'accentText' : 'muted'} centered>
        {isInReach ? 'You can get it!' : `${cost - score.left} more to go`}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ware: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  inReach: { borderColor: colors.accent },
  name: { flexGrow: 1, alignSelf: 'stretch' },
  cost: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
