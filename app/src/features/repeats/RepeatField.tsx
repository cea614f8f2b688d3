import { endingAfter, isSameRepeat, repeatMoved, repeatsFrom } from '@friends/core/repeats/choices';
import type { Repeat } from '@friends/core/repeats/repeat';
import { PlainDate } from '@friends/core/time/localTime';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useDates } from '../../session/useDates';
import { ChoiceList } from '../../ui/Choice';
import { useDialog } from '../../ui/dialogs';
import { PickerField } from '../../ui/PickerField';
import { CustomRepeat } from './CustomRepeat';
import { wordRepeat } from './wording';

const CUSTOM = 'Custom…';

interface RepeatFieldProps {
  /** The plain date that it counts from. When that changes, so does the value. It may be half typed. */
  date: string;
  value: Repeat | undefined;
  onChange: (repeat: Repeat | undefined) => void;
  error?: string;
}

/** What was last picked, and for which date. Following from here, dates passed on the way leave no trace. */
interface Picked {
  repeat: Repeat | undefined;
  date: string;
  times?: number;
}

export function RepeatField({ date: typed, value, onChange, error }: RepeatFieldProps): ReactNode {
  const show = useDialog();
  const dates = useDates();
  const whole = PlainDate.safeParse(typed).data;
  const [picked, setPicked] = useState<Picked>({ repeat: value, date: whole ?? dates.today });
  const date = whole ?? picked.date;

  const followTo = useEffectEvent((to: string) => {
    const moved = picked.repeat && repeatMoved(picked.repeat, picked.date, to);
    const followed = moved && picked.times ? endingAfter(picked.times, moved, to) : moved;
    if (!isSameRepeat(followed, value)) onChange(followed);
  });
  useEffect(() => followTo(date), [date]);

  function pick(repeat: Repeat | undefined, times?: number): void {
    setPicked({ repeat, date, times });
    onChange(repeat);
  }

  function showCustom(): void {
    show({
      type: 'custom',
      title: 'Custom repeat',
      holdsInput: true,
      render: (close) => (
        <CustomRepeat
          date={date}
          repeat={value}
          times={picked.times}
          onDone={(repeat, times) => {
            close();
            pick(repeat, times);
          }}
        />
      ),
    });
  }

  function showChoices(): void {
    const usual = new Map([undefined, ...repeatsFrom(date)].map((each) => [wordRepeat(each, dates), each]));
    const current = wordRepeat(value, dates);
    show({
      type: 'custom',
      title: 'Repeat',
      render: (close) => (
        <ChoiceList
          label="Repeat"
          options={[
            ...[...usual.keys()].map((label) => ({ value: label, label })),
            { value: CUSTOM, label: CUSTOM, detail: usual.has(current) ? undefined : current },
          ]}
          value={usual.has(current) ? current : CUSTOM}
          onChange={(label) => {
            if (label === CUSTOM) return showCustom();
            close();
            pick(usual.get(label));
          }}
        />
      ),
    });
  }

  return <PickerField label="Repeat" value={wordRepeat(value, dates)} error={error} onPress={showChoices} />;
}
