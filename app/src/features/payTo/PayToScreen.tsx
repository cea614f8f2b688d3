import { wordAccount } from '@friends/core/payTo/request';
import { WayType } from '@friends/core/payTo/rows';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Header } from '../../ui/Header';
import { ListSection } from '../../ui/ListSection';
import { Chevron, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { Audiences, wordAudience } from './Audiences';
import { MyCode } from './MyCode';
import { useAudiences, useMyWays } from './usePayTo';
import { nameOfWay, WAYS } from './ways';

export function PayToScreen({ route }: ScreenProps<'PayTo'>): ReactNode {
  const go = useGo();
  const ways = useMyWays();
  const audiences = useAudiences();
  const hasAny = ways.length > 0;

  const rowOf = (way: WayType, title: string, detail: string): ReactNode => (
    <Row
      key={way}
      title={title}
      detail={detail}
      maxLines={2}
      leading={<Tile emblem={WAYS[way]} />}
      trailing={<Chevron />}
      onPress={() => go.to('WayToPay', { ...route.params, way })}
    />
  );

  return (
    <Screen
      header={
        <Header title="Payment details" subtitle={hasAny ? wordAudience(audiences) : ''} onBack={go.back} />
      }
    >
      {hasAny ? (
        <MyCode ways={ways} />
      ) : (
        <Text color="muted">
          Say how you like to be paid back, and whoever owes you gets a QR code or a link with the exact
          amount.
        </Text>
      )}
      <ListSection title="Ways to pay you" items={ways}>
        {(way) => rowOf(way.type, nameOfWay(way), wordAccount(way))}
      </ListSection>
      {(hasAny || audiences.some(({ isShared }) => isShared)) && <Audiences audiences={audiences} />}
      <ListSection
        title={hasAny ? 'Add another' : 'Add a way to pay you'}
        items={WayType.options.filter((type) => !ways.some((way) => way.type === type))}
      >
        {(type) => rowOf(type, WAYS[type].label, WAYS[type].offer)}
      </ListSection>
    </Screen>
  );
}
