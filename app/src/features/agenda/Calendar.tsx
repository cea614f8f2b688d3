import { entriesOn } from '@friends/core/agenda/entries';
import type { Outlook } from '@friends/core/agenda/entry';
import { monthOf, type Period, weekOf } from '@friends/core/agenda/periods';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRemembered } from '../../session/useRemembered';
import { IconButton } from '../../ui/IconButton';
import { Segments } from '../../ui/Segments';
import { space } from '../../ui/theme';
import { DayView } from './DayView';
import { MonthView } from './MonthView';
import { PeriodBar } from './PeriodBar';
import type { PeriodProps } from './PeriodProps';
import { Upcoming } from './Upcoming';
import { useFirstWeekday } from './useAgenda';
import { WeekView } from './WeekView';

const LAYOUTS = [
  { value: 'list', label: 'List' },
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;
type Layout = (typeof LAYOUTS)[number]['value'];

const PERIODS = {
  day: { Shown: DayView, around: (day: string) => ({ from: day, to: day }) },
  week: { Shown: WeekView, around: weekOf },
  month: { Shown: MonthView, around: monthOf },
};

interface CalendarProps {
  outlook: Outlook;
  /** What the device remembers the chosen layout by. */
  name: string;
  initial: Layout;
  /** The list is on show elsewhere. */
  omitsList?: boolean;
  addLabel: string;
  /** On the picked day or at the picked time, if there is one. */
  onAdd?: (start?: string) => void;
}

/** An agenda as a list, or by day, week or month. It goes in a `Screen`. */
export function Calendar({ outlook, name, initial, omitsList, addLabel, onAdd }: CalendarProps): ReactNode {
  const { today } = useDates();
  const [picked, setPicked] = useState<string>();
  const options = LAYOUTS.filter(({ value }) => !omitsList || value !== 'list');
  const [layout = initial, choose] = useRemembered<Layout>(`calendar/${name}`, options);

  function openDay(day: string): void {
    setPicked(day);
    choose('day');
  }

  return (
    <>
      <View style={styles.tools}>
        <Segments label="View" options={options} value={layout} onChange={choose} />
        {onAdd && (
          <IconButton
            variant="primary"
            label={addLabel}
            icon={Plus}
            onPress={() => onAdd(layout === 'list' ? undefined : picked)}
          />
        )}
      </View>
      {layout === 'list' ? (
        <Upcoming outlook={outlook} />
      ) : (
        <PeriodPage
          outlook={outlook}
          period={layout}
          day={picked ?? today}
          onPick={setPicked}
          onOpenDay={openDay}
          onAdd={onAdd}
        />
      )}
    </>
  );
}

interface PeriodPageProps extends Pick<PeriodProps, 'day' | 'onPick' | 'onOpenDay' | 'onAdd'> {
  outlook: Outlook;
  period: Period;
}

function PeriodPage({ outlook, period, ...rest }: PeriodPageProps): ReactNode {
  const { Shown, around } = PERIODS[period];
  const { from, to } = around(rest.day, useFirstWeekday());
  const entries = useLive(() => entriesOn(outlook, { from, to }), [from, outlook, to]);
  const props = { ...rest, entries, days: { from, to }, showsGroup: outlook.withOwn };
  return (
    <>
      <PeriodBar period={period} {...props} />
      <Shown {...props} />
    </>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', alignItems: 'center', gap: space.md } });
