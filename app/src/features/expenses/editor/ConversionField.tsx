import { bookedAs } from '@friends/core/expenses/cost';
import type { Currency } from '@friends/core/money/currency';
import { wordMoney } from '@friends/core/money/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { space } from '../../../ui/theme';
import type { Form } from '../../../ui/useForm';
import { convertingTo, type Draft } from './draft';
import { RateField } from './RateField';
import { readCost } from './readDraft';

export function ConversionField({ form, to }: { form: Form<Draft>; to: Currency }): ReactNode {
  const { currency, conversion, date } = form.values;
  const { cost } = readCost(form.values);
  return (
    <Card>
      <SwitchRow
        title={`Convert to ${to}`}
        detail={
          conversion
            ? cost && `Counts as ${wordMoney(bookedAs(cost))}`
            : `Otherwise it is owed in ${currency}`
        }
        isOn={conversion !== null}
        onChange={(isOn) => form.set('conversion', isOn ? convertingTo(to, currency) : null)}
      />
      {conversion && (
        <View style={styles.rate}>
          <RateField
            currency={currency}
            date={date}
            value={conversion}
            error={form.errorAt('conversion')}
            onChange={(changed) => form.set('conversion', changed)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rate: { padding: space.md } });
