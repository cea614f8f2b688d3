import type { Money } from '@friends/core/money/currency';
import { wordMoney } from '@friends/core/money/words';
import { type PayRequest, requestFor, wordAccount } from '@friends/core/payTo/request';
import type { Way } from '@friends/core/payTo/rows';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useDevice } from '../../session/contexts';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Code } from './Code';
import { useCopyAction } from './CopyRow';
import { WayChoice } from './WayChoice';
import { nameOfWay, WAYS } from './ways';

interface Asked {
  money?: Money;
  note?: string;
}

/** My own code, to hold up or to send. */
export function MyCode({ ways, ...asked }: Asked & { ways: readonly Way[] }): ReactNode {
  return <WayChoice ways={ways}>{(way) => <CodeCard way={way} {...asked} />}</WayChoice>;
}

function messageFor(way: Way, { code }: PayRequest, money?: Money): string {
  const holder = way.type !== 'own' && way.name;
  const opening = `You can pay me${money ? ` ${wordMoney(money)}` : ''} here:`;
  return holder
    ? `${opening}\n${WAYS[way.type].account}: ${wordAccount(way)}\n${holder}`
    : `${opening}\n${code}`;
}

function CodeCard({ way, money, note }: Asked & { way: Way }): ReactNode {
  const { shareText } = useDevice();
  const request = requestFor(way, money, note);
  const message = messageFor(way, request, money);
  const copy = useCopyAction('Copy', message);
  const send = shareText ? { label: 'Share', icon: Share2, onPress: () => void shareText(message) } : copy;
  return (
    <Card>
      <Code way={way} request={request} money={money} />
      <Row
        title={way.name ?? nameOfWay(way)}
        detail={way.type === 'own' ? request.code : wordAccount(way)}
        maxLines={2}
        controls={<Chip {...send} about="these details" />}
      />
    </Card>
  );
}
