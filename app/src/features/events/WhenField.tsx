import { type EventTime, isAllDay } from '@friends/core/events/time';
import { dateOf } from '@friends/core/time/localTime';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { DateTimeField } from '../../ui/DateTimeField';
import { space } from '../../ui/theme';
import { ToggleChip } from '../../ui/ToggleChip';
import {
  asWholeDays,
  isPicked,
  lastsDays,
  withEndHour,
  withStart,
  withSuggestedEnd,
  withTimesOf,
} from './editorTime';

interface WhenFieldProps {
  value: EventTime;
  onChange: (time: EventTime) => void;
  errors?: { start?: string; end?: string };
}

/** A start and, if wanted, an end: as times, or as whole days. */
export function WhenField({ value, onChange, errors }: WhenFieldProps): ReactNode {
  const [lastPickedStart, setLastPickedStart] = useState(value.start);
  if (value.start !== lastPickedStart && isPicked(value.start)) setLastPickedStart(value.start);
  const [timed, setTimed] = useState<EventTime>();
  const [isEndDayChosen, setIsEndDayChosen] = useState(false);
  const end = isAllDay(value) ? 'last day' : 'end time';

  function switchAllDay(isOn: boolean): void {
    const picked = { ...value, start: lastPickedStart };
    if (isOn) setTimed(picked);
    onChange(isOn ? asWholeDays(picked) : withTimesOf(timed, picked));
  }

  function pickEnd(picked: string): void {
    const isNewDay = isAllDay(value) || dateOf(picked) !== dateOf(value.end ?? picked);
    const isDayChosen = isEndDayChosen || isNewDay || lastsDays(value);
    setIsEndDayChosen(isDayChosen);
    onChange(isNewDay ? { ...value, end: picked } : withEndHour(value, picked, isDayChosen));
  }

  return (
    <View style={styles.fields}>
      <DateTimeField
        label="Starts"
        value={value.start}
        error={errors?.start}
        onChange={(start) => onChange(withStart(value, start, lastPickedStart))}
      />
      {value.end !== null && (
        <DateTimeField
          label={isAllDay(value) ? 'Last day' : 'Ends'}
          value={value.end}
          error={errors?.end}
          onChange={pickEnd}
        />
      )}
      <ChipRow>
        <ToggleChip label="All day" isOn={isAllDay(value)} onChange={switchAllDay} />
        {value.end === null ? (
          <Chip label={`Add ${end}`} icon={Plus} onPress={() => onChange(withSuggestedEnd(value))} />
        ) : (
          <Chip label={`Remove ${end}`} icon={X} onPress={() => onChange({ ...value, end: null })} />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
});
