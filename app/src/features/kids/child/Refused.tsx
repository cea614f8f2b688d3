import type { PersonId } from '@friends/core/ids';
import { buyReward } from '@friends/core/kids/spending';
import { completeTask } from '@friends/core/tasks/completing';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useSignal } from '../../../session/useLive';
import { ErrorText } from '../../../ui/Field';
import { wordError } from '../../../wording/errors';

const OfAChild = z.object({
  name: z.literal([completeTask.name, buyReward.name]),
  input: z.object({ personId: z.string() }),
});

/** Says why something that the child did today was taken back. It stays under Not sent for the guardian. */
export function Refused({ childId }: { childId: PersonId }): ReactNode {
  const { now, isSameDay } = useDates();
  const latest = useSignal(useSession().notSent).findLast(
    (entry) => OfAChild.safeParse(entry).data?.input.personId === childId && isSameDay(entry.at, now),
  );
  return <ErrorText error={latest && `Something didn’t go through. ${wordError(latest.refusal)}`} />;
}
