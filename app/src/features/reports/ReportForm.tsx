import { blockPerson } from '@friends/core/friends/commands';
import type { Person } from '@friends/core/people/person';
import {
  ReportDetails,
  reportEndpoint,
  type ReportReason,
  type ReportSubject,
} from '@friends/core/reports/endpoints';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useClient } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceList, type Option } from '../../ui/Choice';
import { ErrorText } from '../../ui/Field';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { useForm } from '../../ui/useForm';
import { wordError } from '../../wording/errors';

const REASONS: readonly Option<ReportReason>[] = [
  { value: 'spam', label: 'Spam, a scam or a fake account' },
  { value: 'harassment', label: 'Bullying, hate or threats' },
  { value: 'explicit', label: 'Sexual or violent content' },
  { value: 'danger', label: 'A child or adult is at risk' },
  { value: 'other', label: 'Something else' },
];

const BLANK: { reason: ReportReason | null; note: string; blocks: boolean } = {
  reason: null,
  note: '',
  blocks: false,
};

interface ReportFormProps {
  subject: ReportSubject;
  blockable: Person | undefined;
  onSent: () => void;
}

export function ReportForm({ subject, blockable, onSent }: ReportFormProps): ReactNode {
  const client = useClient();
  const run = useRun();
  const [reportId] = useState(() => client.newId());
  const form = useForm({
    schema: ReportDetails.extend({ blocks: z.boolean() }),
    initial: BLANK,
    async onSubmit({ blocks, ...details }) {
      // Before the block, which can take the person out of the reporter's sight.
      const result = await client.call(reportEndpoint, { ...details, reportId, subject });
      if (!result.ok) return wordError(result.error);
      const isBlocked =
        blocks && blockable && run(blockPerson, { personId: blockable.id, name: blockable.name });
      showToast(isBlocked ? `Report sent, and ${blockable.name} is blocked.` : 'Report sent. Thank you.');
      return onSent();
    },
  });

  return (
    <>
      <Text color="muted">
        Only whoever runs this server sees your report, with your name and what you are reporting.
      </Text>
      <ChoiceList
        label="Reason"
        options={REASONS}
        value={form.values.reason}
        onChange={(reason) => form.set('reason', reason)}
      />
      {form.values.reason === 'danger' && (
        <Text weight="semibold">If someone is in danger right now, call the emergency services first.</Text>
      )}
      <TextField label="Anything to add? (optional)" multiline {...form.field('note')} />
      {blockable && (
        <Card>
          <SwitchRow
            title={`Also block ${blockable.name}`}
            isOn={form.values.blocks}
            onChange={(isOn) => form.set('blocks', isOn)}
          />
        </Card>
      )}
      <ErrorText error={form.errorAt('reason') ?? form.failure} />
      <Button label="Send report" isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}
