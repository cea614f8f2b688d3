import type { PlanRef } from '@friends/core/events/views';
import { startList } from '@friends/core/lists/listCommands';
import { listOf } from '@friends/core/lists/rows';
import { EVENT_LIST_NAME } from '@friends/core/lists/views';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Chevron, Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { TOOLS } from '../groups/emblems';
import { wordProgress } from './wording';

/** The way from an event's page to its list. */
export function BringLink({ groupId, eventId }: PlanRef): ReactNode {
  const go = useGo();
  const run = useRun();
  const { now } = useDates();
  const ref = { groupId, listId: eventId };
  const list = useLive(({ view }) => listOf(view, ref), [eventId, groupId]);
  const progress = useLive(({ view }) => list && wordProgress(view, list, now), [list, now]);
  return (
    <Row
      title={EVENT_LIST_NAME}
      detail={progress ?? 'Share out who brings what'}
      leading={<Tile emblem={TOOLS.lists} />}
      trailing={<Chevron />}
      onPress={() => (list ?? run(startList, ref)) && go.to('List', ref)}
    />
  );
}
