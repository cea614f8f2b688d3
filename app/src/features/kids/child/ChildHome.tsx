import type { ChildInGroup } from '@friends/core/kids/lock';
import { type ReactNode, useCallback, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { space } from '../../../ui/theme';
import { dismissToasts } from '../../../ui/toast';
import { useAndroidBack } from '../../../ui/useAndroidBack';
import { TOOLS } from '../../groups/emblems';
import { BadgeShelf } from '../BadgeShelf';
import { LeaveButton } from '../lock/LeaveButton';
import { type OfScore, useChildScores, usePointsGroup } from '../useScores';
import { Celebration, useNewBadge } from './Celebration';
import { ChildHeader } from './ChildHeader';
import { Chores } from './Chores';
import { Deeds } from './Deeds';
import { type Part, PartBar } from './PartBar';
import { Refused } from './Refused';
import { Shop } from './Shop';

/** All that a child can reach. It stays locked when there is nothing left to show. */
export function ChildHome({ groupId, childId }: ChildInGroup): ReactNode {
  const { hasRewards } = usePointsGroup(groupId);
  const scores = useChildScores(groupId);
  const score = scores.find(({ person }) => person.id === childId);
  // An Undo is not for whoever holds the phone next.
  useLayoutEffect(() => {
    dismissToasts();
    return dismissToasts;
  }, [childId]);
  return (
    <View role="main" style={styles.main}>
      {hasRewards && score ? (
        <Parts key={childId} groupId={groupId} score={score} />
      ) : (
        <Screen>
          <EmptyState
            emblems={[TOOLS.kids]}
            title="Nothing here right now"
            body="Ask a grown-up to have a look."
          >
            <LeaveButton />
          </EmptyState>
        </Screen>
      )}
    </View>
  );
}

function Parts(child: OfScore): ReactNode {
  const [part, setPart] = useState<Part>('Tasks');
  const [badge, markSeen] = useNewBadge(child);
  useAndroidBack(useCallback(() => setPart('Tasks'), []));

  if (badge) return <Celebration child={child.score.person} badge={badge} onDone={markSeen} />;
  return (
    <>
      <Screen key={part} header={<ChildHeader {...child} />}>
        <View role="tabpanel" aria-label={part} tabIndex={0} style={styles.panel}>
          <Refused childId={child.score.person.id} />
          {part === 'Tasks' && <Chores {...child} />}
          {part === 'Badges' && <BadgeShelf earned={child.score.earned} />}
          {part === 'Rewards' ? <Shop {...child} /> : <Deeds {...child} showsAll={part === 'Badges'} />}
        </View>
      </Screen>
      <PartBar part={part} onChange={setPart} />
    </>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 }, panel: { flexGrow: 1, gap: space.gutter } });
