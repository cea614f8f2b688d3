import { answerEvent } from '@friends/core/events/answers';
import { type Guest, seatsLeft } from '@friends/core/events/guests';
import { MAX_PLUS_ONES } from '@friends/core/events/rows';
import { isOver, type Plan } from '@friends/core/events/views';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useDates } from '../../../session/useDates';
import { useRun } from '../../../session/useRun';
import { Card } from '../../../ui/Card';
import { ChoicePills } from '../../../ui/Choice';
import { Row } from '../../../ui/Row';
import { Stepper } from '../../../ui/Stepper';
import { Tile } from '../../../ui/Tile';
import { counted } from '../../../wording/counts';
import { ANSWERS, refOf, useRsvp } from '../usePlans';
import { wordWaiting } from '../wording';

/** My own answer, and what follows from it. */
export function MyAnswer({ plan }: { plan: Plan }): ReactNode {
  const { seats, allowsPlusOnes } = plan.occurrence;
  const run = useRun();
  const { now } = useDates();
  const { guests, me, myAnswer, answer } = useRsvp(plan);
  const left = seatsLeft(plan.occurrence, guests);
  const mayBring = allowsPlusOnes && me?.answer === 'going';

  return (
    <>
      <ChoicePills label="Your answer" options={ANSWERS} value={myAnswer} onChange={answer} />
      {(seats || mayBring) && !isOver(plan.when, now) ? (
        <Card>
          {me?.isWaiting ? (
            <Row
              title={`You are ${wordWaiting(me, guests)}`}
              detail="You move up when a place comes free"
              leading={<Tile emblem={{ icon: Hourglass, hue: 'amber' }} />}
            />
          ) : seats ? (
            <Row
              title={left > 0 ? `${left} of ${counted(seats, 'place')} left` : 'No places left'}
              detail={describeMyPlace(me, left)}
              leading={<Tile emblem={{ icon: Ticket, hue: 'amber' }} />}
            />
          ) : null}
          {mayBring && (
            <Row
              title="Plus-ones"
              leading={<Tile emblem={{ icon: UserPlus, hue: 'violet' }} />}
              controls={
                <Stepper
                  of="plus-ones"
                  value={me.plusOnes}
                  min={0}
                  max={Math.min(MAX_PLUS_ONES, me.isWaiting ? (seats ?? Infinity) - 1 : me.plusOnes + left)}
                  onChange={(plusOnes) => run(answerEvent, { ...refOf(plan), answer: 'going', plusOnes })}
                />
              }
            />
          )}
        </Card>
      ) : null}
    </>
  );
}

function describeMyPlace(me: Guest | undefined, left: number): string | undefined {
  // Nobody has a place for certain until the server has put the answers in order.
  if (me?.answer === 'going') return me.rsvp?.pending ? 'Your place isn’t confirmed yet' : 'You have a place';
  return left > 0 ? undefined : 'Choose Going to join the waiting list';
}
