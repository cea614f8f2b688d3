import { mayActFor } from '@friends/core/groups/access';
import { wordPerson } from '@friends/core/groups/views';
import {
  askingsFor,
  declineDishRequest,
  requestDish,
  withdrawDishRequest,
} from '@friends/core/menu/requests';
import type { Asking } from '@friends/core/menu/views';
import { capitalised } from '@friends/core/words';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { showToast } from '../../../ui/toast';
import { namedDish, usePlanDish } from '../usePlanMeal';
import { wordPlanned } from '../wording';

/** Few, so that the week under them stays in sight. */
const AT_FIRST = 2;

export function Requests({ groupId }: { groupId: string }): ReactNode {
  const { today } = useDates();
  const [showsAll, setShowsAll] = useState(false);
  const askings = useLive(
    ({ view, personId }) => askingsFor(view, groupId, personId, today),
    [groupId, today],
  );
  if (askings.length === 0) return null;
  const toggle = {
    label: showsAll ? 'Show fewer' : `Show all ${askings.length}`,
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Section title="Requests" action={askings.length > AT_FIRST ? toggle : undefined}>
      <Card>
        {askings.slice(0, showsAll ? undefined : AT_FIRST).map((asking) => (
          <RequestRow key={asking.request.id} groupId={groupId} {...asking} />
        ))}
      </Card>
    </Section>
  );
}

function RequestRow({
  groupId,
  request,
  dish,
  person,
  meal,
  isOpen,
}: Asking & { groupId: string }): ReactNode {
  const { view, personId: me } = useSession();
  const go = useGo();
  const run = useRun();
  const dates = useDates();
  const plan = usePlanDish(groupId);
  const ref = { groupId, requestId: request.id };
  const { name } = dish.data;
  const { askedBy, declined } = request.data;
  const isMine = mayActFor(view, groupId, me, person.id) && (askedBy === me || !isOpen);
  const who = capitalised(wordPerson(view, groupId, declined?.by ?? person.id, me));

  function decline(): void {
    if (run(declineDishRequest, { ...ref, isDeclined: true }))
      showToast('Request declined', () => run(declineDishRequest, { ...ref, isDeclined: false }));
  }

  function withdraw(): void {
    if (run(withdrawDishRequest, ref) && isOpen)
      showToast('Request withdrawn', () => run(requestDish, { ...namedDish(dish), personId: person.id }));
  }

  const ending = isMine
    ? { label: `${isOpen ? 'Withdraw' : 'Dismiss'} ${name}`, onPress: withdraw }
    : isOpen && { label: `Decline ${name}`, onPress: decline };
  return (
    <Row
      title={name}
      detail={
        meal ? wordPlanned(meal.data.date, dates) : `${who} ${declined ? 'declined' : 'would like'} this`
      }
      maxLines={2}
      leading={<Avatar person={person} />}
      onPress={() => go.to('Dish', { groupId, dishId: dish.id })}
      controls={
        <>
          {isOpen && <Chip label="Plan" about={name} onPress={() => plan(dish)} />}
          {ending && <IconButton variant="quiet" icon={X} {...ending} />}
        </>
      }
    />
  );
}
