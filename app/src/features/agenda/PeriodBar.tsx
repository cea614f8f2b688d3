import { type Period, shifted } from '@friends/core/agenda/periods';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDates } from '../../session/useDates';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DayPicker } from './DayPicker';
import type { PeriodProps } from './PeriodProps';

const WIDTH_FOR_LONG_MONTHS = 360;

/** Names the period, and leads to today, to the one before and after, and to any date. */
export function PeriodBar({
  period,
  day,
  days,
  onPick,
}: Pick<PeriodProps, 'day' | 'days' | 'onPick'> & { period: Period }): ReactNode {
  const show = useDialog();
  const { today, dateAs } = useDates();
  const isRoomy = useWindowDimensions().width >= WIDTH_FOR_LONG_MONTHS;
  const isThisYear = days.to.slice(0, 4) === today.slice(0, 4);
  const title = {
    day: dateAs(isThisYear ? 'date' : 'dateWithYear', day),
    week: `${dateAs('shortDate', days.from)} – ${dateAs(isThisYear ? 'shortDate' : 'dateWithYear', days.to)}`,
    month: dateAs(isRoomy ? 'monthAndYear' : 'shortMonthAndYear', day),
  }[period];

  function askForDate(): void {
    show({
      type: 'custom',
      title: 'Go to a date',
      render: (close) => (
        <DayPicker
          initial={day}
          onPick={(picked) => {
            close();
            onPick(picked);
          }}
        />
      ),
    });
  }

  return (
    <View style={styles.bar}>
      <Touchable aria-label={`${title}, go to a date`} onPress={askForDate} style={styles.title}>
        <Text variant={isRoomy ? 'section' : 'body'} weight="bold" aria-live="polite" style={styles.words}>
          {title}
        </Text>
        <Icon glyph={ChevronDown} size={16} color="muted" />
      </Touchable>
      <Chip label="Today" onPress={() => onPick(today)} />
      <IconButton
        label={`Previous ${period}`}
        icon={ChevronLeft}
        onPress={() => onPick(shifted(day, period, -1))}
      />
      <IconButton
        label={`Next ${period}`}
        icon={ChevronRight}
        onPress={() => onPick(shifted(day, period, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Its targets borrow from the gaps around it.
  bar: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginEnd: -10 },
  title: { flex: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
