import type { Currency, MinorUnits, Money } from '@friends/core/money/currency';
import { plainAmount, wordMoney } from '@friends/core/money/words';
import { requestFor, takes, wordAccount } from '@friends/core/payTo/request';
import type { Way } from '@friends/core/payTo/rows';
import { sharedWays } from '@friends/core/payTo/views';
import type { Person } from '@friends/core/people/person';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorText } from '../../ui/Field';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useGroup } from '../groups/useGroups';
import { Code } from './Code';
import { CopyRow } from './CopyRow';
import { WayChoice } from './WayChoice';
import { nameOfWay, WAYS } from './ways';

interface HowToPayProps {
  groupId: string;
  receiver: Person;
  currency: Currency;
  /** Undefined while what is typed is no amount. */
  amount: MinorUnits | undefined;
}

/** For the payer: the receiver's ways to pay that take this currency. */
export function HowToPay({ groupId, receiver: { id, name }, currency, amount }: HowToPayProps): ReactNode {
  const group = useGroup(groupId);
  const shared = useLive(({ view }) => sharedWays(view, groupId, id), [groupId, id]);
  const ways = shared.filter((way) => takes(way, currency));
  // A phone can't scan its own screen, and the code would push the button that records the payment out of sight.
  const [showsCode, setShowsCode] = useState(false);
  if (!group || ways.length === 0)
    return (
      <Text variant="detail" color="muted">
        {group
          ? `${name} shares no payment details ${shared.length > 0 ? `for ${currency}` : 'with this group'}.`
          : `Payment details are shown only within the group. Ask ${name} how to pay.`}
      </Text>
    );
  const money = amount === undefined ? undefined : { amount, currency };
  return (
    <Section
      title={`Pay ${name}`}
      action={{ label: showsCode ? 'Hide QR' : 'Show QR', onPress: () => setShowsCode(!showsCode) }}
    >
      <WayChoice ways={ways}>
        {(way) => (
          <Details key={way.type} way={way} money={money} note={group.data.name} showsCode={showsCode} />
        )}
      </WayChoice>
    </Section>
  );
}

interface DetailsProps {
  way: Way;
  money: Money | undefined;
  note: string;
  showsCode: boolean;
}

function Details({ way, money, note, showsCode }: DetailsProps): ReactNode {
  const request = requestFor(way, money, note);
  const { type, account, name = '', bic } = way;
  const { code = '', isLink, hasAmount } = request;
  const [failure, setFailure] = useState<string>();
  // UPI apps often decline a link to a personal address.
  const needsTyping = !isLink || !hasAmount || type === 'upi';
  const open = (): void =>
    void Linking.openURL(code).catch(() => setFailure('No app here opens this. Copy the details instead.'));
  return (
    <>
      <Card>
        {showsCode && <Code way={way} request={request} money={money} />}
        {type === 'pix' && <CopyRow label="Pix code" text={code} shown="Pix Copia e Cola" />}
        {type === 'own' ? (
          <CopyRow label={name} text={code} />
        ) : (
          <CopyRow label={WAYS[type].account} text={account} shown={wordAccount(way)} />
        )}
        {type === 'iban' && <CopyRow label="Name" text={name} />}
        {bic ? <CopyRow label="BIC" text={bic} /> : null}
        {money && needsTyping && (
          <CopyRow label="Amount" text={plainAmount(money.amount, money.currency)} shown={wordMoney(money)} />
        )}
      </Card>
      {isLink && (
        <Button variant="secondary" label={`Open ${nameOfWay(way)}`} icon={ExternalLink} onPress={open} />
      )}
      <ErrorText error={failure} />
    </>
  );
}
