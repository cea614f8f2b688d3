import type { Account } from '@friends/core/account/endpoints';
import { Channel } from '@friends/core/signIn/endpoints';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Card } from '../../ui/Card';
import { useDialog } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { Chevron, Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { canSendTo, CHANNEL_NAMES, waysToConfirm } from './channels';

const ROWS = {
  email: { title: 'E-mail address', icon: Mail },
  phone: { title: 'Phone number', icon: Phone },
};

export function Addresses({ account }: { account: Account }): ReactNode {
  const go = useGo();
  const show = useDialog();

  function open(channel: Channel): void {
    const address = account[channel];
    const change = (): void => go.to('ChangeAddress', { channel });
    if (!address || waysToConfirm(account).every((way) => way === channel)) return change();
    const name = CHANNEL_NAMES[channel];
    show({
      type: 'menu',
      title: address,
      actions: [
        canSendTo(account, channel) && { label: `Change ${name}`, icon: Pencil, onPress: change },
        {
          label: `Remove ${name}`,
          icon: Trash,
          isDestructive: true,
          onPress: () => go.to('RemoveAddress', { channel }),
        },
      ],
    });
  }

  return (
    <Section title="Sign-in" note="Only you see these">
      <Card>
        {Channel.options
          .filter((channel) => account[channel] ?? canSendTo(account, channel))
          .map((channel) => (
            <Row
              key={channel}
              title={account[channel] ? ROWS[channel].title : `Add ${CHANNEL_NAMES[channel]}`}
              detail={account[channel] ?? 'A second way in, should you lose the first'}
              leading={<Icon glyph={ROWS[channel].icon} />}
              trailing={<Chevron />}
              onPress={() => open(channel)}
            />
          ))}
      </Card>
    </Section>
  );
}
