import { clashesAmong } from '@friends/core/agenda/clashes';
import { isOnDay } from '@friends/core/agenda/entry';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { ShowMore } from '../../ui/ShowMore';
import { Text } from '../../ui/Text';
import { Bars } from './Bars';
import { DayGrid } from './DayGrid';
import { EntryList } from './EntryList';
import { GridFrame } from './GridFrame';
import type { PeriodProps } from './PeriodProps';
import { wordDayOf } from './wording';

export function MonthView({ entries, day, showsGroup, onPick, onAdd }: PeriodProps): ReactNode {
  const dates = useDates();
  const on = (each: string): PeriodProps['entries'] => entries.filter((entry) => isOnDay(entry, each));
  const listed = on(day);
  return (
    <>
      <GridFrame>
        <DayGrid
          day={day}
          onMove={onPick}
          onPick={onPick}
          drawWeek={(week) => <Bars entries={entries} minLanes={1} {...week} />}
          describe={(each) => wordDayOf(on(each))}
        />
      </GridFrame>
      <Section
        title={dates.date(day)}
        action={onAdd && { label: 'Add to this day', onPress: () => onAdd(day) }}
      >
        {listed.length > 0 ? (
          <ShowMore key={day} items={listed}>
            {(shown) => (
              <EntryList entries={shown} day={day} showsGroup={showsGroup} clashes={clashesAmong(entries)} />
            )}
          </ShowMore>
        ) : (
          <Card padded>
            <Text color="muted">Nothing planned</Text>
          </Card>
        )}
      </Section>
    </>
  );
}
