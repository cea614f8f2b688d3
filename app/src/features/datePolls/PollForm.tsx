import { OfferedTimes } from '@friends/core/datePolls/commands';
import { EventWords } from '@friends/core/events/rows';
import type { EventTime } from '@friends/core/events/time';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useGo } from '../../navigation/useGo';
import { useScreenForm } from '../../navigation/useScreenForm';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { ErrorText } from '../../ui/Field';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { PlaceField } from '../places/PlaceField';
import { TimesField } from './TimesField';

export type PollWords = z.infer<typeof EventWords>;

const WithTimes = EventWords.extend({ times: OfferedTimes });
const WithoutTimes = EventWords.extend({ times: z.tuple([]) });

interface PollFormProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  initial: PollWords;
  /** Both, unless given. */
  only?: 'words' | 'times';
  /** Returns words for what went wrong, if anything did. */
  save: (words: PollWords, times: EventTime[]) => string | undefined;
  onSaved: () => void;
}

export function PollForm({
  title,
  subtitle,
  submitLabel,
  initial,
  only,
  save,
  onSaved,
}: PollFormProps): ReactNode {
  type Values = PollWords & { times: EventTime[] };
  const go = useGo();
  const [hasMore, setHasMore] = useState(only === 'words' || initial.description !== '');
  const form = useScreenForm<Values, Values>({
    schema: only === 'words' ? WithoutTimes : WithTimes,
    initial: { ...initial, times: [] },
    save: ({ times, ...words }) => save(words, times),
    onSaved,
  });

  // The form is long, so its first fields may be out of sight.
  const problem = form.failure ?? (form.errorAt('title') && 'Check the title.') ?? form.errorAt('times');
  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} onBack={go.back} />}
      footer={
        <>
          <ErrorText error={problem} />
          <Button label={submitLabel} onPress={form.submit} />
        </>
      }
    >
      {only !== 'times' && (
        <TextField
          label="Title"
          placeholder="What’s the plan?"
          autoFocus={!initial.title}
          {...form.field('title')}
        />
      )}
      {only !== 'words' && (
        <TimesField times={form.values.times} onChange={(times) => form.set('times', times)} />
      )}
      {only !== 'times' &&
        (hasMore ? (
          <>
            <PlaceField form={form} />
            <TextField label="Details" placeholder="Optional" multiline {...form.field('description')} />
          </>
        ) : (
          <ChipRow>
            <Chip label="Add a place or details" icon={Plus} onPress={() => setHasMore(true)} />
          </ChipRow>
        ))}
    </Screen>
  );
}
