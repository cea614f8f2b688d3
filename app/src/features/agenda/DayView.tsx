import { isAboveHours } from '@friends/core/agenda/layout';
import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { EntryList } from './EntryList';
import { GridFrame } from './GridFrame';
import { Hours } from './Hours';
import type { PeriodProps } from './PeriodProps';

export function DayView(props: PeriodProps): ReactNode {
  const { entries, day, days, showsGroup } = props;
  const above = entries.filter((entry) => isAboveHours(entry, days));
  return (
    <>
      {entries.length === 0 && <Text color="muted">Nothing planned. Pick an hour to add something.</Text>}
      {above.length > 0 && <EntryList entries={above} day={day} showsGroup={showsGroup} />}
      <GridFrame>
        <Hours {...props} />
      </GridFrame>
    </>
  );
}
