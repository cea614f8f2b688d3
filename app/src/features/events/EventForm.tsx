import { EventDetails } from '@friends/core/events/rows';
import { toInstant } from '@friends/core/time/localTime';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { ErrorText } from '../../ui/Field';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { useForm } from '../../ui/useForm';
import type { OfGroup } from '../groups/useGroups';
import { isPicked, withStart, withSuggestedEnd } from './editorTime';

interface EventFormProps extends OfGroup {
  title: string;
  submitLabel: string;
  initial: EventDetails;
  /** Returns words for what went wrong, if anything did. */
  save: (details: EventDetails) => string | undefined;
  onSaved: (details: EventDetails) => void;
}

export function EventForm({ group, title, submitLabel, initial, save, onSaved }: EventFormProps): ReactNode {
  const go = useGo();
  const [hasDescription, setHasDescription] = useState(initial.description !== '');
  const form = useForm({ schema: EventDetails, initial, onSubmit: saveAndLeave });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const { time } = form.values;
  const { now } = useDates();
  const [lastPickedStart, setLastPickedStart] = useState(time.start);

  function moveStart(start: string): void {
    form.set('time', withStart(time, start, lastPickedStart));
    if (isPicked(start)) setLastPickedStart(start);
  }

  function saveAndLeave(details: EventDetails): string | void {
    const failure = save(details);
    if (failure) return failure;
    allowLeaving();
    onSaved(details);
  }

  return (
    <Screen
      header={<Header title={title} subtitle={group.data.name} onBack={go.back} />}
      footer={
        <>
          <ErrorText error={form.failure} />
          <Button label={submitLabel} onPress={form.submit} />
        </>
      }
    >
      <TextField
        label="Title"
        placeholder="What’s the plan?"
        autoFocus={!initial.title}
        {...form.field('title')}
      />
      <DateTimeField
        label="Starts"
        value={time.start}
        error={form.errorAt('time.start')}
        onChange={moveStart}
      />
      {isPicked(time.start) && toInstant(time.start, time.zone) < now && (
        <Text variant="detail" color="muted">
          This is in the past.
        </Text>
      )}
      {time.end !== null && (
        <DateTimeField
          label="Ends"
          value={time.end}
          error={form.errorAt('time.end')}
          onChange={(end) => form.set('time', { ...time, end })}
        />
      )}
      <TextField label="Place" placeholder="Optional" {...form.field('placeName')} />
      {hasDescription && (
        <TextField
          label="Details"
          multiline
          autoFocus={!initial.description}
          {...form.field('description')}
        />
      )}
      <View style={styles.more}>
        {time.end === null ? (
          <Chip label="Add end time" icon={Plus} onPress={() => form.set('time', withSuggestedEnd(time))} />
        ) : (
          <Chip label="Remove end time" icon={X} onPress={() => form.set('time', { ...time, end: null })} />
        )}
        {!hasDescription && <Chip label="Add details" icon={Plus} onPress={() => setHasDescription(true)} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ more: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
