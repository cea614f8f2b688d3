import type { InGroup } from '@friends/core/groups/access';
import { groupOf } from '@friends/core/groups/rows';
import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import { useLive } from '../../session/useLive';

export function MissingTrip({ groupId }: InGroup): ReactNode {
  const group = useLive(({ view }) => groupOf(view, groupId), [groupId]);
  return (
    <Missing what="trip" groupId={group?.id} tool="trip" why="It was deleted, or isn’t shared with you." />
  );
}
