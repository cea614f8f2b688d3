import { Line } from '@friends/core/phrases/Line';
import { takePeople } from '@friends/core/phrases/names';
import { addChecklistItem, checklistOf, currentSubtasks } from '@friends/core/tasks/checklist';
import { TaskTitle } from '@friends/core/tasks/rows';
import { type Todo, todoOf } from '@friends/core/tasks/todo';
import { firstProblem } from '@friends/core/text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { useClient, useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { useSave } from '../../../session/useRun';
import { AddLine } from '../../../ui/AddLine';
import { Card } from '../../../ui/Card';
import { ListSection } from '../../../ui/ListSection';
import { Section } from '../../../ui/Section';
import { space } from '../../../ui/theme';
import { usePeople } from '../../groups/useGroups';
import { TaskRow } from '../TaskRow';
import { useRoundRef } from '../useTodos';
import { ChecklistLine } from './ChecklistLine';

/** With the subtasks that came out of it. */
export function Checklist({ todo }: { todo: Todo }): ReactNode {
  const { task, round, state } = todo;
  const dates = useDates();
  const items = useLive(({ view }) => checklistOf(view, task), [task]);
  const subtasks = useLive(
    ({ view }) => currentSubtasks(view, todo).map((each) => todoOf(view, each, dates)),
    [dates, todo],
  );
  const ticked = items.filter(({ data }) => data.tickedIn === round);
  return (
    <>
      <ListSection title="Subtasks" items={subtasks}>
        {(subtask) => <TaskRow key={subtask.task.id} todo={subtask} omits="parent" />}
      </ListSection>
      {(state === 'open' || items.length > 0) && (
        <Section
          title="Checklist"
          note={items.length > 0 ? `${ticked.length} of ${items.length}` : undefined}
        >
          <View style={styles.parts}>
            {items.length > 0 && (
              <Card>
                {items.map((item) => (
                  <ChecklistLine key={item.id} todo={todo} item={item} />
                ))}
              </Card>
            )}
            {state === 'open' && <AddItem todo={todo} />}
          </View>
        </Section>
      )}
    </>
  );
}

function AddItem({ todo }: { todo: Todo }): ReactNode {
  const client = useClient();
  const save = useSave();
  const ref = useRoundRef(todo);
  const people = [...usePeople(todo.groupId), { id: useSession().personId, name: 'me' }];
  const [{ typed, error }, setDraft] = useState<{ typed: string; error?: string }>({ typed: '' });
  useDiscardGuard(typed.trim() !== '');

  function add(): void {
    const line = new Line(typed);
    const named = takePeople(line, people);
    const item =
      named.length === 1 && !todo.isPersonal
        ? { text: line.rest(), personId: named[0] ?? null }
        : { text: typed, personId: null };
    const failure =
      firstProblem(TaskTitle, item.text) ??
      save(addChecklistItem, { ...ref, ...item, itemId: client.newId() });
    setDraft({ typed: failure ? typed : '', error: failure });
  }

  return (
    <AddLine
      label="Add to the checklist"
      placeholder="Add a step"
      value={typed}
      error={error}
      onChange={(changed) => setDraft({ typed: changed })}
      onAdd={add}
    />
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm } });
