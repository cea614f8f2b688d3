import { endedEntries, soonestEntries } from '@friends/core/agenda/entries';
import type { Outlook } from '@friends/core/agenda/entry';
import { groupBy } from '@friends/core/collections';
import { type ReactNode, useState } from 'react';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { ShowMore } from '../../ui/ShowMore';
import { Text } from '../../ui/Text';
import { TOOLS } from '../groups/emblems';
import { EntryList } from './EntryList';

const STEP = 20;

/** What is coming as a plain list, and on request what is behind. */
export function Upcoming({ outlook }: { outlook: Outlook }): ReactNode {
  const { now, stretch } = useDates();
  const [showsPast, setShowsPast] = useState(false);
  const [limit, setLimit] = useState(STEP);
  const entries = useLive(() => soonestEntries(outlook, now, limit + 1), [limit, now, outlook]);
  return (
    <>
      {entries.length === 0 && (
        <EmptyState
          emblems={[TOOLS.calendar]}
          title="Nothing ahead"
          body={
            outlook.withOwn
              ? 'Your own plans, your groups’ and your friends’ birthdays gather here. Add one with the plus.'
              : 'Plan something with the plus, and everyone can say whether they are coming.'
          }
        />
      )}
      {[...groupBy(entries.slice(0, limit), ({ when }) => stretch(when.startsAt))].map(([title, within]) => (
        <Section key={title} title={title}>
          <EntryList entries={within} showsGroup={outlook.withOwn} />
        </Section>
      ))}
      {entries.length > limit && (
        <Button variant="plain" label="Show more" onPress={() => setLimit(limit + STEP)} />
      )}
      {showsPast ? (
        <Past outlook={outlook} />
      ) : (
        <Button variant="plain" label="Past and cancelled" onPress={() => setShowsPast(true)} />
      )}
    </>
  );
}

function Past({ outlook }: { outlook: Outlook }): ReactNode {
  const { now } = useDates();
  const entries = useLive(() => endedEntries(outlook, now), [now, outlook]);
  return (
    <Section title="Past and cancelled">
      {entries.length > 0 ? (
        <ShowMore items={entries}>
          {(shown) => <EntryList entries={shown} showsGroup={outlook.withOwn} />}
        </ShowMore>
      ) : (
        <Text color="muted">Events move here once they are over.</Text>
      )}
    </Section>
  );
}
