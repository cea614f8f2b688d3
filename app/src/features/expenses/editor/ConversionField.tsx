import { bookedAs, pairOf } from '@friends/core/expenses/cost';
import { type PublishedRate, rateEndpoint, type RateQuestion } from '@friends/core/expenses/rates';
import { wordMoney } from '@friends/core/expenses/words';
import type { Currency } from '@friends/core/money/currency';
import { PlainDate } from '@friends/core/time/localTime';
import { type ReactNode, useCallback, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../../session/contexts';
import { useAnswer } from '../../../session/useAnswer';
import { useDates } from '../../../session/useDates';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import type { Form } from '../../../ui/useForm';
import { wordSource } from '../wording';
import { convertingTo, type Draft } from './draft';
import { readCost } from './readDraft';

export function ConversionField({ form, to }: { form: Form<Draft>; to: Currency }): ReactNode {
  const dates = useDates();
  const { currency, conversion, date } = form.values;
  const { cost } = readCost(form.values);
  const pair = conversion && pairOf(currency, conversion);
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
      {conversion && pair && (
        <View style={styles.rate}>
          <TextField
            label={`Rate: 1 ${pair.base} in ${pair.quote}`}
            inputMode="decimal"
            autoComplete="off"
            maxLength={30}
            value={conversion.rate ?? ''}
            error={form.errorAt('conversion')}
            onChange={(rate) => form.set('conversion', { to, base: pair.base, rate })}
          />
          <Text variant="detail" color="muted" aria-live="polite">
            {conversion.rate === undefined && PlainDate.safeParse(date).success ? (
              <Fetching
                {...pair}
                date={date}
                onFound={(found) => form.set('conversion', { ...conversion, ...found })}
              />
            ) : (
              wordSource(conversion.source, dates)
            )}
          </Text>
        </View>
      )}
    </Card>
  );
}

/** Asks the server for a rate, and says how that goes. */
function Fetching({
  base,
  quote,
  date,
  onFound,
}: RateQuestion & { onFound: (rate: PublishedRate) => void }): string {
  const { call } = useClient();
  const { result } = useAnswer(
    useCallback(() => call(rateEndpoint, { base, quote, date }), [base, call, date, quote]),
  );
  const take = useEffectEvent(onFound);
  useEffect(() => {
    if (result?.ok && result.value) take(result.value);
  }, [result]);

  if (result?.ok === false) return 'The rate couldn’t be fetched. Type it instead.';
  return result?.value === null ? 'No rate is published for this. Type it instead.' : 'Fetching the rate…';
}

const styles = StyleSheet.create({ rate: { gap: 6, padding: space.md } });
