import { columnsOf, DONE_COLUMN, moveToColumn } from '@friends/core/tasks/board';
import { undoCompletion } from '@friends/core/tasks/completing';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode, useEffect } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSession } from '../../../session/contexts';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Card } from '../../../ui/Card';
import { useDialog } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { space } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { Points } from '../Points';
import { type TaskRowProps, useTaskRow } from '../TaskRow';
import { useTick } from '../useTick';
import { keyOf, useRoundRef } from '../useTodos';
import type { Drag } from './Drag';

// Or the browser would scroll, or select text, where a card is dragged.
const GRIP_ON_WEB = Platform.select<object>({ web: { touchAction: 'none' } });
const CARD_ON_WEB = Platform.select<object>({ web: { userSelect: 'none' } });

interface BoardCardProps extends Pick<TaskRowProps, 'todo' | 'showsGroup'> {
  lane: string;
  drag: Drag;
  laneAt: (x: number) => string | undefined;
}

/** It is dragged to another column, or sent there from the menu on its grip. */
export const BoardCard = memo(function BoardCard({
  todo,
  showsGroup,
  lane,
  drag,
  laneAt,
}: BoardCardProps): ReactNode {
  const { groupId, title, points, state, series } = todo;
  const { view } = useSession();
  const run = useRun();
  const show = useDialog();
  const tick = useTick(todo);
  const ref = useRoundRef(todo);
  const key = keyOf(todo);
  const isCarried = useLive(() => drag.carried.value === key, [drag, key]);
  // Someone else may move or delete it while it is in the air.
  useEffect(() => (isCarried ? () => drag.end() : undefined), [drag, isCarried]);

  function moveTo(name = lane): void {
    if (name === lane) return;
    if (name === DONE_COLUMN) return tick(true);
    const columnId = columnsOf(view, groupId).find((each) => each.name === name)?.id;
    if (!columnId) return showToast(`This task’s own board has no column “${name}”.`);
    const completionId = state === 'done' && series.latest?.completionId;
    if (!completionId || run(undoCompletion, { ...ref, completionId }))
      run(moveToColumn, { ...ref, columnId });
  }

  function askWhere(): void {
    const names = [...columnsOf(view, groupId).map(({ name }) => name), DONE_COLUMN];
    const actions = names.map((label) => label !== lane && { label, onPress: () => moveTo(label) });
    show({ type: 'menu', title: `Move “${title}” to`, actions });
  }

  return (
    <Animated.View
      {...drag.cardHandlers(key, (x) => moveTo(laneAt(x)))}
      style={[CARD_ON_WEB, isCarried && [styles.carried, { transform: drag.offset.getTranslateTransform() }]]}
    >
      <Card>
        <Row
          {...useTaskRow({ todo, showsGroup })}
          trailing={<Points points={points} />}
          controls={
            <View {...drag.gripHandlers} style={[styles.grip, GRIP_ON_WEB]}>
              <IconButton variant="quiet" label={`Move ${title}`} icon={GripVertical} onPress={askWhere} />
            </View>
          }
        />
      </Card>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  // Untouchable, or letting go of it would also be a click on it.
  carried: { zIndex: 1, opacity: 0.9, pointerEvents: 'none' },
  grip: { marginHorizontal: -space.md },
});
