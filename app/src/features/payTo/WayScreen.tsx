import { removeWayToPay, setWayToPay, sharePayTo } from '@friends/core/payTo/commands';
import { wordAccount } from '@friends/core/payTo/request';
import { type Way, WayType } from '@friends/core/payTo/rows';
import { TypedWay } from '@friends/core/payTo/typedWay';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { NotFoundScreen } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useGo } from '../../navigation/useGo';
import { useRun, useSave } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorText } from '../../ui/Field';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { useForm } from '../../ui/useForm';
import { AudienceSwitch, wordAudience } from './Audiences';
import { useAudiences, useMyWays } from './usePayTo';
import { nameOfWay, WAYS } from './ways';

const BLANK = { account: '', name: '', bic: '', city: '' };

export function WayScreen({ route: { params } }: ScreenProps<'WayToPay'>): ReactNode {
  const type = WayType.safeParse(params.way).data;
  return type ? <WayForm key={type} type={type} groupId={params.groupId} /> : <NotFoundScreen />;
}

function WayForm({ type, groupId }: { type: WayType; groupId?: string }): ReactNode {
  const { label, fields, hint } = WAYS[type];
  const go = useGo();
  const run = useRun();
  const save = useSave();
  const ways = useMyWays();
  const audiences = useAudiences();
  const saved = ways.find((way) => way.type === type);
  // Asked once, with the first details, and only about the group that they were opened from.
  const offered =
    ways.length === 0 && audiences.find(({ group, isShared }) => group.id === groupId && !isShared);
  const [takesOffer, setTakesOffer] = useState(true);
  const sharesWith = offered && takesOffer && offered.group;

  const form = useForm({
    schema: TypedWay,
    initial: { ...BLANK, type, ...(saved && { ...saved, account: wordAccount(saved) }) },
    onSubmit(way): string | void {
      const failure = save(setWayToPay, { way });
      if (failure) return failure;
      if (sharesWith) run(sharePayTo, { groupId: sharesWith.id, isShared: true });
      leave();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  function leave(): void {
    allowLeaving();
    go.back();
  }

  function remove(way: Way): void {
    if (!run(removeWayToPay, { type })) return;
    leave();
    showToast(`${nameOfWay(way)} removed`, () => run(setWayToPay, { way: { ...BLANK, ...way } }));
  }

  return (
    <Screen
      header={
        <Header
          title={label}
          onBack={go.back}
          actions={[saved !== undefined && { label: 'Remove', icon: Trash, onPress: () => remove(saved) }]}
        />
      }
      footer={
        <>
          <ErrorText error={form.failure} />
          <Text variant="detail" color="muted" centered>
            {wordAudience(sharesWith ? [...audiences, { group: sharesWith, isShared: true }] : audiences)}
          </Text>
          <Button label={sharesWith ? 'Save and share' : 'Save'} onPress={form.submit} />
        </>
      }
    >
      {fields.map(({ name, ...input }, index) => (
        <TextField
          key={name}
          autoFocus={index === 0 && !saved}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          onSubmitEditing={input.multiline ? undefined : form.submit}
          {...input}
          {...form.field(name)}
        />
      ))}
      {hint ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
      {offered && (
        <Section title="Who sees it">
          <Card>
            <AudienceSwitch group={offered.group} isShared={takesOffer} onChange={setTakesOffer} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
