import { bookedAs } from '@friends/core/expenses/cost';
import { type People, stakeOf } from '@friends/core/expenses/ledger';
import type { Division } from '@friends/core/expenses/shares';
import type { PersonId } from '@friends/core/ids';
import { minor } from '@friends/core/money/currency';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import type { Color } from '../../ui/theme';
import { wordSize } from './wording';

export interface FigureProps {
  amount?: string;
  caption: string;
  color?: Color;
}

/** What a bill does to someone's balance. */
export function effectOn(me: PersonId, bill: Division, people: People): FigureProps {
  const stake = stakeOf(me, bill, people);
  if (!stake) return { caption: 'not involved' };
  const lent = minor(stake.paid - stake.share);
  if (lent === 0) return { caption: 'nothing owed' };
  const amount = wordSize({ ...bookedAs(bill.cost), amount: lent });
  return lent > 0
    ? { amount, caption: 'you lent', color: 'good' }
    : { amount, caption: 'you owe', color: 'bad' };
}

/** An amount at the end of a row, with what it means below it. */
export function Figure({ amount, caption, color }: FigureProps): ReactNode {
  return (
    <View style={styles.figure}>
      {amount ? (
        <Text variant="row" color={color} style={styles.amount}>
          {amount}
        </Text>
      ) : null}
      <Text variant="detail" color="muted" numberOfLines={1}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '40%', alignItems: 'flex-end' },
  amount: { textAlign: 'right' },
});
