import { lookUpEndpoint, TypedNumber } from '@friends/core/discovery/numbers';
import type { Found } from '@friends/core/discovery/personalLinks';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useClient, useDevice } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { useForm } from '../../ui/useForm';
import { wordError } from '../../wording/errors';
import { FoundRow } from './FoundRow';

const TOO_MANY = 'Too many numbers were looked up lately. Send your link instead, or try again later.';

export function NumberSearch(): ReactNode {
  const { call } = useClient();
  const { region } = useDevice().locale;
  const [last, setLast] = useState<{ typed: string; number: string; found: Found | null }>();
  const form = useForm({
    schema: TypedNumber,
    initial: { number: '', region },
    async onSubmit(input): Promise<string | void> {
      setLast(undefined);
      const result = await call(lookUpEndpoint, input);
      if (!result.ok) return result.error === 'too_many_requests' ? TOO_MANY : wordError(result.error);
      setLast({ typed, number: input.number, found: result.value });
    },
  });
  const typed: string = form.values.number;
  const answer = last?.typed === typed ? last : undefined;

  return (
    <>
      <TextField
        label="Find by phone number"
        {...form.field('number')}
        error={form.errorAt('number') ?? form.failure}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="search"
        onSubmitEditing={form.submit}
      />
      {answer && (
        <View role="alert" aria-live="polite">
          <Card>
            {answer.found ? (
              <FoundRow found={answer.found} number={answer.number} />
            ) : (
              <Row
                title="Nobody found"
                detail="They aren’t here, or only their contacts can find them. Send them your link instead."
              />
            )}
          </Card>
        </View>
      )}
      {typed !== '' && !answer && (
        <Button variant="secondary" label="Find" icon={Search} isBusy={form.isBusy} onPress={form.submit} />
      )}
    </>
  );
}
