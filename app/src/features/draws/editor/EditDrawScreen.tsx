import { editDraw } from '@friends/core/draws/commands';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useSave } from '../../../session/useRun';
import { changedFields } from '../../../ui/useForm';
import { useDraw } from '../useDraws';
import { DrawForm } from './DrawForm';

export function EditDrawScreen({ route: { params } }: ScreenProps<'EditDraw'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const shown = useDraw(params);
  // As it was when the form opened, which stays open whatever then happens to the draw.
  const [atStart, setAtStart] = useState(shown);
  if (shown && !atStart) setAtStart(shown);
  if (!atStart) return <Missing what="gift draw" groupId={params.groupId} tool="draws" />;
  const initial = atStart.draw.data;
  return (
    <DrawForm
      group={atStart.group}
      title="Edit gift draw"
      submitLabel="Save"
      initial={initial}
      save={(details) => save(editDraw, { ...params, changes: changedFields(initial, details) })}
      onSaved={() => go.backTo('Draw', params)}
    />
  );
}
