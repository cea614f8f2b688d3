import type { Todo } from '@friends/core/tasks/todo';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../session/contexts';
import type { OnTicked } from './useTick';
import { keyOf } from './useTodos';

const LINGER_MS = 1200;

/** Keeps what was just ticked in its place for a moment, so that a second tap hits no other task or date. */
export function useLingering(todos: readonly Todo[]): [shown: readonly Todo[], onTicked: OnTicked] {
  const { clock } = useDevice().ports;
  const [ticked, setTicked] = useState<readonly Todo[]>([]);
  useEffect(
    () => (ticked.length > 0 ? clock.after(LINGER_MS, () => setTicked([])) : undefined),
    [clock, ticked],
  );

  const onTicked = useCallback<OnTicked>((todo) => {
    const isOther = (each: Todo): boolean => keyOf(each) !== keyOf(todo);
    setTicked((earlier) => [...earlier.filter(isOther), ...(todo.state === 'done' ? [todo] : [])]);
  }, []);
  const shown = useMemo(
    () => [...todos.filter(({ task }) => !ticked.some((each) => each.task.id === task.id)), ...ticked],
    [ticked, todos],
  );
  return [shown, onTicked];
}
