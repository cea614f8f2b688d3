import { refOf } from '@friends/core/draws/access';
import { joinDraw, leaveDraw } from '@friends/core/draws/joining';
import type { ReactNode } from 'react';
import { useSession } from '../../../session/contexts';
import { useRun } from '../../../session/useRun';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useManaged } from '../../groups/managed/useManaged';
import type { OfShown } from '../useDraws';

/** For me and for each of my children in the group, until names are drawn. */
export function TakingPart({ shown: { group, draw, participants } }: OfShown): ReactNode {
  const { personId: me } = useSession();
  const run = useRun();
  const children = useManaged(group.id)
    .filter(({ guardians }) => guardians.some(({ personId }) => personId === me))
    .map(({ id, name }) => ({
      id,
      title: `${name} is taking part`,
      detail: 'Guardians see whom a child draws',
    }));
  return (
    <Card>
      {[{ id: me, title: 'I’m taking part', detail: 'Names aren’t drawn yet' }, ...children].map(
        ({ id, ...words }) => (
          <SwitchRow
            key={id}
            {...words}
            isOn={participants.some((each) => each.id === id)}
            onChange={(isIn) =>
              isIn
                ? run(joinDraw, { ...refOf(draw), people: [id] })
                : run(leaveDraw, { ...refOf(draw), personId: id })
            }
          />
        ),
      )}
    </Card>
  );
}
