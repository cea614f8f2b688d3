import type { Money } from '@friends/core/money/currency';
import { wordMoney } from '@friends/core/money/words';
import type { PayRequest } from '@friends/core/payTo/request';
import type { Way } from '@friends/core/payTo/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { nameOfWay, WAYS } from './ways';

/** A request's QR code, and how to use it. */
export function Code({ way, request, money }: { way: Way; request: PayRequest; money?: Money }): ReactNode {
  const amount = money && request.hasAmount ? ` to pay ${wordMoney(money)}` : ', then enter the amount';
  return (
    <View style={styles.code}>
      {request.code ? <QrCode text={request.code} label={`QR code for ${nameOfWay(way)}`} /> : null}
      <Text variant="detail" color="muted" centered>
        {request.code
          ? `Scan with ${WAYS[way.type].scanWith}${amount}`
          : 'A bank transfer has a QR code only in euros, within Europe.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center', gap: space.xs, padding: space.md } });
