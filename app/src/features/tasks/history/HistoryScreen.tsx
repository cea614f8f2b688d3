import { groupBy } from '@friends/core/collections';
import { KEPT_DAYS } from '@friends/core/tasks/clearing';
import { restoreTask } from '@friends/core/tasks/commands';
import { lifetimePoints } from '@friends/core/tasks/points';
import type { TaskData } from '@friends/core/tasks/rows';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { EmptyState, Loading } from '../../../ui/EmptyState';
import { ErrorText } from '../../../ui/Field';
import { Header } from '../../../ui/Header';
import { ListSection } from '../../../ui/ListSection';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Tabs } from '../../../ui/Tabs';
import { counted } from '../../../wording/counts';
import { TOOLS } from '../../groups/emblems';
import { PeopleGrid } from '../../groups/PeopleGrid';
import { useGroup, usePeople } from '../../groups/useGroups';
import { keyOf, type TaskScope, useTaskHomes, useTodos } from '../useTodos';
import { CompletionLine } from './CompletionLine';
import { useHistory } from './useHistory';

const STEP = 20;
const PARTS = [
  { value: 'done', label: 'Done' },
  { value: 'deleted', label: 'Deleted' },
];

const isDeleted = (task: TaskData): boolean => task.isDeleted;

export function HistoryScreen({ route }: ScreenProps<'TaskHistory'>): ReactNode {
  const groupId = route.params?.groupId;
  const go = useGo();
  const group = useGroup(groupId ?? '');
  const deleted = useTodos(groupId, isDeleted);
  const [part, setPart] = useState('done');
  if (useTaskHomes(groupId).length === 0) return <Missing what="history" groupId={groupId} tool="tasks" />;
  return (
    <Screen
      header={
        <>
          <Header title="Completed" subtitle={group?.data.name} onBack={go.back} />
          {deleted.length > 0 && <Tabs label="History" options={PARTS} value={part} onChange={setPart} />}
        </>
      }
    >
      {part === 'deleted' && deleted.length > 0 ? (
        <ListSection title="Deleted" note={`Kept for ${KEPT_DAYS} days`} items={deleted}>
          {(todo) => (
            <DeletedRow key={keyOf(todo)} groupId={todo.groupId} taskId={todo.task.id} title={todo.title} />
          )}
        </ListSection>
      ) : (
        <>
          {group && <Earned groupId={group.id} />}
          <Completions groupId={groupId} />
        </>
      )}
    </Screen>
  );
}

function DeletedRow({ title, ...ref }: { groupId: string; taskId: string; title: string }): ReactNode {
  const go = useGo();
  const run = useRun();
  return (
    <Row
      title={title}
      controls={<Chip label="Restore" about={title} onPress={() => run(restoreTask, ref)} />}
      onPress={() => go.to('Task', ref)}
    />
  );
}

function Earned({ groupId }: { groupId: string }): ReactNode {
  const people = usePeople(groupId);
  const earners = useLive(
    ({ view }) =>
      people
        .map((person) => ({ ...person, points: lifetimePoints(view, groupId, person.id) }))
        .filter(({ points }) => points > 0)
        .sort((a, b) => b.points - a.points),
    [groupId, people],
  );
  if (earners.length === 0) return null;
  return (
    <Section title="Points earned">
      <PeopleGrid
        label="Points earned"
        people={earners}
        suffixOf={({ points }) => `\n${counted(points, 'point')}`}
      />
    </Section>
  );
}

function Completions({ groupId }: TaskScope): ReactNode {
  const dates = useDates();
  const { completions, states, loadOlder } = useHistory(groupId);
  const [limit, setLimit] = useState(STEP);
  const isComplete = states.every((state) => state === 'complete');

  function showMore(): void {
    if (completions.length < limit + STEP) loadOlder();
    setLimit(limit + STEP);
  }

  if (states.includes('opening')) return <Loading />;
  if (isComplete && completions.length === 0)
    return (
      <EmptyState
        emblems={[TOOLS.tasks]}
        title="Nothing completed yet"
        body="Tasks are listed here once they are ticked off."
      />
    );
  return (
    <>
      {[...groupBy(completions.slice(0, limit), ({ data }) => dates.day(data.at))].map(([day, within]) => (
        <Section key={day} title={day}>
          <Card>
            {within.map((completion) => (
              <CompletionLine key={completion.id} completion={completion} showsGroup={!groupId} />
            ))}
          </Card>
        </Section>
      ))}
      <ErrorText
        error={states.includes('failed') ? 'Older ones didn’t load. Check your connection.' : undefined}
      />
      {(!isComplete || completions.length > limit) && (
        <Button variant="plain" label="Show older" isBusy={states.includes('loading')} onPress={showMore} />
      )}
    </>
  );
}
