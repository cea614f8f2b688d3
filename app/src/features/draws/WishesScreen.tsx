import { refOf } from '@friends/core/draws/access';
import type { DrawRow } from '@friends/core/draws/rows';
import { setWish, wishesIn } from '@friends/core/draws/wishes';
import { mayActFor } from '@friends/core/groups/access';
import type { Person } from '@friends/core/people/person';
import { homeOf } from '@friends/core/sync/space';
import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { useSave } from '../../session/useRun';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useDraw } from './useDraws';
import { type SaveWish, WishList } from './WishList';

export function WishesScreen({ route: { params } }: ScreenProps<'Wishes'>): ReactNode {
  const go = useGo();
  const shown = useDraw(params);
  const person = shown?.participants.find(({ id }) => id === params.personId);
  if (!shown || !person) return <Missing what="wish list" groupId={params.groupId} tool="draws" />;
  return (
    <Screen header={<Header title={person.name} subtitle={shown.draw.data.title} onBack={go.back} />}>
      <WishesOf draw={shown.draw} person={person} />
      <Text variant="detail" color="muted">
        Everyone in the group can read wishes, and nobody is told who looked.
      </Text>
    </Screen>
  );
}

interface WishesOfProps {
  draw: DrawRow;
  person: Person;
  isReadOnly?: boolean;
}

export function WishesOf({ draw, person: { id: personId, name }, isReadOnly }: WishesOfProps): ReactNode {
  const { personId: me } = useSession();
  const save = useSave();
  const wishes = useLive(({ view }) => wishesIn(view, draw).get(personId) ?? [], [draw, personId]);
  const isMine = useLive(
    ({ view }) => mayActFor(view, homeOf(draw.space), me, personId),
    [draw, me, personId],
  );
  const saveWish: SaveWish = async (wishId, text) =>
    save(setWish, { ...refOf(draw), personId, wishId, text });
  return (
    <WishList
      title={personId === me ? 'Your wishes' : `${name}’s wishes`}
      wishes={wishes}
      save={isMine && !isReadOnly ? saveWish : undefined}
    />
  );
}
