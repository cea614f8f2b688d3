import { groupOf } from '@friends/core/groups/rows';
import { wordPerson } from '@friends/core/groups/views';
import { restoreTask } from '@friends/core/tasks/commands';
import { HandIn } from '@friends/core/tasks/rows';
import type { Todo } from '@friends/core/tasks/todo';
import { joined, PERSONAL } from '@friends/core/words';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { HeroHeader } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { typography } from '../../../ui/theme';
import { MessageText } from '../../chat/messages/MessageText';
import { PURPOSES, TOOLS } from '../../groups/emblems';
import { useLingering } from '../useLingering';
import { type OnTicked, useTick } from '../useTick';
import { keyOf, useRoundRef, useTodo } from '../useTodos';
import { Checklist } from './Checklist';
import { Facts } from './Facts';
import { QuickActions } from './QuickActions';
import { Standing } from './Standing';
import { useTaskMenu } from './useTaskMenu';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactNode {
  const { groupId, taskId } = route.params;
  const todo = useTodo(groupId, taskId);
  if (!todo)
    return (
      <Missing
        what="task"
        groupId={groupId}
        tool="tasks"
        why="It was deleted, or finished long ago. Look under Completed."
      />
    );
  return <TaskPage key={keyOf(todo)} current={todo} />;
}

function TaskPage({ current }: { current: Todo }): ReactNode {
  const go = useGo();
  const [[todo = current], onTicked] = useLingering([current]);
  const { groupId, task, series, title, notes, state } = todo;
  const showMenu = useTaskMenu(todo);
  const group = useLive(({ view }) => groupOf(view, groupId)?.data, [groupId]);
  const maker = useLive(
    ({ view, personId }) => wordPerson(view, groupId, series.createdBy, personId),
    [todo],
  );

  return (
    <Screen
      header={
        <HeroHeader
          hue={(group ? PURPOSES[group.purpose] : TOOLS.tasks).hue}
          title={title}
          subtitle={joined([
            group ? `${group.name} · added by ${maker}` : PERSONAL,
            task.pending && 'Pending',
          ])}
          onBack={go.back}
          actions={
            state === 'deleted'
              ? []
              : [
                  {
                    label: 'Edit task',
                    icon: Pencil,
                    onPress: () => go.to('EditTask', { groupId, taskId: task.id }),
                  },
                  { label: 'Task options', icon: Ellipsis, onPress: showMenu },
                ]
          }
        />
      }
      footer={state !== 'lapsed' && <MainButton todo={todo} onTicked={onTicked} />}
    >
      <Standing todo={todo} />
      {state === 'open' && <QuickActions todo={todo} />}
      <Facts todo={todo} />
      {notes ? (
        <Card padded>
          <MessageText text={notes} ink="text" style={typography.body} />
        </Card>
      ) : null}
      <Checklist todo={todo} />
    </Screen>
  );
}

function MainButton({ todo, onTicked }: { todo: Todo; onTicked: OnTicked }): ReactNode {
  const run = useRun();
  const ref = useRoundRef(todo);
  const tick = useTick(todo, { onTicked });
  // Approving then comes first.
  const hasHandIns = useLive(
    ({ view }) => view.list(HandIn, todo.task.space, todo.task.id).length > 0,
    [todo],
  );
  if (todo.state === 'deleted') return <Button label="Restore task" onPress={() => run(restoreTask, ref)} />;
  if (todo.state === 'done')
    return <Button variant="secondary" label="Mark as not done" onPress={() => tick(false)} />;
  return (
    <Button
      variant={hasHandIns ? 'secondary' : 'primary'}
      label="Mark as done"
      icon={todo.series.needsProof ? Camera : Check}
      onPress={() => tick(true)}
    />
  );
}
