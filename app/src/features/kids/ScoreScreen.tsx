import { currentId } from '@friends/core/groups/rows';
import { Purchase, purchasesThread } from '@friends/core/kids/rows';
import { wordPoints } from '@friends/core/tasks/words';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { EmptyState } from '../../ui/EmptyState';
import { HeroHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { hueOf } from '../../ui/theme';
import { TOOLS } from '../groups/emblems';
import { ByDay } from '../tasks/history/ByDay';
import { Completions } from '../tasks/history/Completions';
import { PurchaseLine } from './rewards/PurchaseLine';
import { BadgeShelf } from './BadgeShelf';
import { type OfScore, usePointsGroup, useScores } from './useScores';

/** One person's badges, and what they earned and spent. */
export function ScoreScreen({ route }: ScreenProps<'Score'>): ReactNode {
  const { groupId, personId } = route.params;
  const go = useGo();
  const { group, hasRewards } = usePointsGroup(groupId);
  const score = useScores(groupId).find(({ person }) => person.id === personId);
  const [part, setPart] = useState('earned');
  if (!group) return <Missing what="tool" groupId={groupId} tool="kids" />;
  if (!score) return <Missing what="person" groupId={groupId} why="They are no longer in this group." />;

  const { person, earned, spent, left } = score;
  const points = hasRewards ? `${wordPoints(left)} to spend` : wordPoints(earned);
  const parts = [
    { value: 'earned', label: `Earned · ${earned}` },
    { value: 'spent', label: `Spent · ${spent}` },
  ];
  return (
    <Screen
      header={
        <HeroHeader
          hue={hueOf(person.id)}
          title={person.name}
          subtitle={`${group.data.name} · ${points}`}
          onBack={go.back}
        />
      }
    >
      <BadgeShelf earned={earned} />
      {hasRewards && <Tabs label="Points" options={parts} value={part} onChange={setPart} />}
      {hasRewards && part === 'spent' ? (
        <Purchases groupId={groupId} score={score} />
      ) : (
        <Completions groupId={groupId} personId={person.id} />
      )}
    </Screen>
  );
}

function Purchases({ groupId, score: { person } }: OfScore): ReactNode {
  const purchases = useLive(
    (session) => {
      const thread = purchasesThread(groupId);
      return {
        rows: session.view
          .list(Purchase, thread.space, thread.parent)
          .filter(({ data }) => currentId(session.view, groupId, data.personId) === person.id)
          .reverse(),
        states: [session.history(thread)],
        loadOlder: () => void session.loadOlder(thread),
      };
    },
    [groupId, person.id],
  );
  return (
    <ByDay
      {...purchases}
      empty={
        <EmptyState
          emblems={[TOOLS.kids]}
          title="Nothing spent yet"
          body="Rewards are listed here once points are spent on them."
        />
      }
    >
      {(purchase) => <PurchaseLine key={purchase.id} purchase={purchase} />}
    </ByDay>
  );
}
