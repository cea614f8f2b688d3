import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListSection } from '../../ui/ListSection';
import { Chevron, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Tile } from '../../ui/Tile';
import { TOOLS } from '../groups/emblems';
import { HandIns } from '../tasks/HandIns';
import { CompletionLine } from '../tasks/history/CompletionLine';
import { useHistory } from '../tasks/history/useHistory';
import { useTaskHomes } from '../tasks/useTodos';
import { GroupChildScreens } from './lock/ChildScreenLinks';
import { Rewards } from './rewards/Rewards';
import { Vouchers } from './rewards/Vouchers';
import { ScoreRow } from './ScoreRow';
import { usePointsGroup, useScores } from './useScores';

const LATEST_SHOWN = 3;

export function PointsScreen({ route }: ScreenProps<'Points'>): ReactNode {
  const { groupId } = route.params;
  const go = useGo();
  const { group, hasRewards } = usePointsGroup(groupId);
  const hasTasks = useTaskHomes(groupId).length > 0;
  const scores = useScores(groupId);
  if (!group) return <Missing what="tool" groupId={groupId} tool="kids" />;
  return (
    <Screen
      header={
        <Header
          title={hasRewards ? TOOLS.kids.label : 'Points'}
          subtitle={group.data.name}
          onBack={go.back}
        />
      }
    >
      {hasRewards && <Vouchers groupId={groupId} />}
      <HandIns groupId={groupId} />
      {hasRewards && <GroupChildScreens groupId={groupId} />}
      <ListSection title="Everyone" items={scores}>
        {(score) => (
          <ScoreRow key={score.person.id} groupId={groupId} score={score} hasRewards={hasRewards} />
        )}
      </ListSection>
      {hasRewards && <Rewards groupId={groupId} />}
      {hasTasks && <DoneLately groupId={groupId} />}
    </Screen>
  );
}

function DoneLately({ groupId }: { groupId: string }): ReactNode {
  const go = useGo();
  const latest = useHistory(groupId)
    .rows.filter(({ data }) => data.awards.length > 0)
    .slice(0, LATEST_SHOWN);
  const seeAll = { label: 'See all', onPress: () => go.to('TaskHistory', { groupId }) };
  return (
    <Section title="Done lately" action={latest.length > 0 ? seeAll : undefined}>
      <Card>
        {latest.map((completion) => (
          <CompletionLine key={completion.id} completion={completion} showsDay />
        ))}
        {latest.length === 0 && (
          <Row
            title="Add a task with points"
            detail="Whoever does it earns them"
            leading={<Tile emblem={TOOLS.tasks} />}
            trailing={<Chevron />}
            onPress={() => go.to('NewTask', { groupId })}
          />
        )}
      </Card>
    </Section>
  );
}
