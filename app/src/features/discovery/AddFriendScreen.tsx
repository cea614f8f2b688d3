import { personalTokenIn } from '@friends/core/discovery/personalLinks';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useGo } from '../../navigation/useGo';
import { Card } from '../../ui/Card';
import { useDialog } from '../../ui/dialogs';
import { Header } from '../../ui/Header';
import { Chevron, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Tile } from '../../ui/Tile';
import { CONTACTS_EMBLEM, LINK_EMBLEM } from './emblems';
import { MyLink } from './MyLink';
import { NumberSearch } from './NumberSearch';

const PastedLink = z
  .string()
  .transform(personalTokenIn)
  .pipe(z.string('Paste the whole link that your friend sent.'));

export function AddFriendScreen(): ReactNode {
  const go = useGo();
  const show = useDialog();
  const enterLink = (): void =>
    show({
      type: 'prompt',
      title: 'Add with a link',
      label: 'Your friend’s link',
      input: { placeholder: 'Paste it here', inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
      schema: PastedLink,
      submitLabel: 'Continue',
      onSubmit: (token) => go.to('PersonalLink', { token }),
    });

  return (
    <Screen header={<Header title="Add a friend" onBack={go.back} />}>
      <NumberSearch />
      <Card>
        <Row
          title="Find in your contacts"
          leading={<Tile emblem={CONTACTS_EMBLEM} />}
          trailing={<Chevron />}
          onPress={() => go.to('Contacts')}
        />
        <Row
          title="I have a friend’s link"
          leading={<Tile emblem={LINK_EMBLEM} />}
          trailing={<Chevron />}
          onPress={enterLink}
        />
      </Card>
      <MyLink />
    </Screen>
  );
}
