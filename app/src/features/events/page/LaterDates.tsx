import { Series } from '@friends/core/events/Series';
import { answerFrom } from '@friends/core/events/standingAnswers';
import type { Plan } from '@friends/core/events/views';
import type { Reader } from '@friends/core/sync/source';
import type { ReactNode } from 'react';
import { useLive } from '../../../session/useLive';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { type OfPlan, useRsvp } from '../usePlans';
import { ANSWER_WORDS } from '../wording';

export const hasLaterDates = (reader: Reader, { event, occurrence }: Plan): boolean =>
  new Series(reader, event).beside(occurrence.key, 1) !== undefined;

/** Makes my answer to this date a standing one. */
export function LaterDates({ plan }: OfPlan): ReactNode {
  const { myAnswer, answer } = useRsvp(plan);
  const hasLater = useLive(({ view }) => hasLaterDates(view, plan), [plan]);
  const standing = useLive(({ view, personId }) => answerFrom(view, plan, personId), [plan]);
  if (!myAnswer || !hasLater) return null;
  const isOn = standing === myAnswer;
  return (
    <Card>
      <SwitchRow
        title="Same for later dates"
        detail={
          standing && !isOn
            ? `Your usual answer is ${ANSWER_WORDS[standing]}`
            : 'Except those you answer one by one'
        }
        isOn={isOn}
        onChange={(isWanted) => answer(isWanted ? myAnswer : null, { isStanding: true })}
      />
    </Card>
  );
}
