import { refOf } from '@friends/core/draws/access';
import { unwrapName } from '@friends/core/draws/drawing';
import type { DrawRow } from '@friends/core/draws/rows';
import type { DrawnName } from '@friends/core/draws/views';
import { type ReactNode, useState } from 'react';
import { useRun } from '../../../session/useRun';
import { Text } from '../../../ui/Text';
import { Notice } from '../Notice';
import { Present } from '../present/Present';
import type { OfShown } from '../useDraws';
import { WishesOf } from '../WishesScreen';
import { WITHOUT_A_NAME } from '../wording';

/** Wrapped each time that the page opens, so that someone who looks on sees no name. */
export function MyNames({ shown: { draw, me, names } }: OfShown): ReactNode {
  return (
    <>
      {!me && names.length === 0 && <Text color="muted">The names are drawn. You aren’t in this one.</Text>}
      {me?.entry.data.link?.opened && (
        <Notice
          title="Your name is behind your link"
          body="It stays in the browser that opened the link. The organiser can move it here."
        />
      )}
      {names.map((name) => (
        <MyName key={`${name.giver.id}/${name.round}`} draw={draw} {...name} />
      ))}
    </>
  );
}

function MyName({ draw, giver, recipient, round, isUnwrapped }: DrawnName & { draw: DrawRow }): ReactNode {
  const run = useRun();
  const [isOpen, setIsOpen] = useState(false);
  const isChild = giver.type === 'child';
  const whose = isChild ? `${giver.name}’s` : 'your';
  const isNew = round > 1 && !isUnwrapped;
  if (!recipient)
    return <Notice title={`No name for ${isChild ? giver.name : 'you'} just now`} body={WITHOUT_A_NAME} />;

  function toggle(): void {
    setIsOpen(!isOpen);
    if (!isUnwrapped) run(unwrapName, { ...refOf(draw), personId: giver.id, round });
  }

  return (
    <Present
      label={isUnwrapped ? `See ${whose} name again` : `Unwrap ${whose} ${isNew ? 'new name' : 'name'}`}
      hint={
        isNew
          ? 'Someone dropped out'
          : `Only ${isChild ? `${whose} guardians` : 'you'} see whom ${isChild ? 'they' : 'you'} drew`
      }
      lead={isChild ? `${giver.name} gives to` : 'You give to'}
      recipient={isOpen ? recipient : undefined}
      onPress={toggle}
    >
      <WishesOf draw={draw} person={recipient} isReadOnly />
    </Present>
  );
}
