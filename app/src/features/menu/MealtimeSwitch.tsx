import { Mealtime } from '@friends/core/menu/rows';
import { capitalised } from '@friends/core/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from '../../ui/Choice';
import { Segments } from '../../ui/Segments';

const MEALTIMES = Mealtime.options.map((value) => ({ value, label: capitalised(value) }));

export function MealtimeSwitch(choice: Pick<ChoiceProps<Mealtime>, 'value' | 'onChange'>): ReactNode {
  return (
    <View style={styles.row}>
      <Segments label="Mealtime" options={MEALTIMES} {...choice} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
