import type { NotSent } from '@friends/client/types';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive, useSignal } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/Field';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { wordError } from '../../wording/errors';
import { describeNotSent } from './describeNotSent';
import { NotSentActions } from './NotSentActions';
import { subjectOf } from './subjectOf';

export function NotSentScreen(): ReactNode {
  const go = useGo();
  const entries = useSignal(useSession().notSent);
  return (
    <Screen header={<Header title="Not sent" onBack={go.back} />}>
      {entries.map((entry) => (
        <NotSentCard key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <EmptyState
          emblems={[{ icon: Check, hue: 'green' }]}
          title="Nothing is stuck"
          body="If something you write can’t be delivered, it waits here with the reason."
        >
          <Button variant="secondary" label="Go to Home" onPress={() => go.toTab('Home')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function NotSentCard({ entry }: { entry: NotSent }): ReactNode {
  const dates = useDates();
  const { title, text } = describeNotSent(entry);
  const subject = useLive(
    ({ view, personId }) => subjectOf(view, personId, entry.input, dates),
    [dates, entry],
  );
  return (
    <Card padded>
      <View style={styles.entry}>
        <Text variant="detail" color="muted">{`${title} · ${dates.span(entry.at)}`}</Text>
        {subject ? <Text variant="row">{subject}</Text> : null}
        {text ? (
          <Text variant="message" selectable>
            {text}
          </Text>
        ) : null}
        <ErrorText error={wordError(entry.refusal)} />
        <NotSentActions entry={entry} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { gap: space.sm } });
