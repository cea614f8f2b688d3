import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { useHomes } from '../groups/useHomes';
import { JotNote } from './JotNote';
import { Piles } from './Piles';

/** One group's notes. */
export function NotesScreen({ route }: ScreenProps<'Notes'>): ReactNode {
  const { groupId } = route.params;
  const go = useGo();
  const [home] = useHomes('notes', groupId);
  if (!home) return <Missing what="page" groupId={groupId} tool="notes" />;
  return (
    <Screen
      header={<Header title="Notes" subtitle={home.name} onBack={go.back} />}
      footer={<JotNote groupId={groupId} place={groupId} below={space.gutter} />}
    >
      <Piles groupId={groupId} />
    </Screen>
  );
}
