import { type Currency, digitsOf, minor } from '@friends/core/money/currency';
import { readAnyAmount } from '@friends/core/money/readAmount';
import { plainAmount, wordAmount } from '@friends/core/money/words';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, type ValueFieldProps } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { type InputOptions, TextBox } from '../../ui/TextField';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePickCurrency } from './usePickCurrency';

interface AmountFieldProps extends ValueFieldProps, InputOptions {
  currency: Currency;
  /** Lets the person pick another currency. */
  onCurrencyChange?: (currency: Currency) => void;
  /** Offered first. */
  likelyCurrencies?: readonly Currency[];
}

/** Holds the text as typed. Read it with `typedAmount` or `readAmount`, and fill it with `plainAmount`. */
export function AmountField(props: AmountFieldProps): ReactNode {
  const { currency, onCurrencyChange, likelyCurrencies, style, ...input } = props;
  const pickCurrency = usePickCurrency(likelyCurrencies);
  const { label, value, error } = input;
  // 2.345 may have been meant as 2.35.
  const surprise = /[.,]\d{3}\D*$/.test(value) ? readAnyAmount(value, currency).minor : undefined;
  return (
    <Field label={label} error={error}>
      <View>
        <TextBox
          inputMode={digitsOf(currency) > 0 ? 'decimal' : 'numeric'}
          placeholder={plainAmount(minor(0), currency)}
          autoComplete="off"
          {...input}
          style={[styles.input, style]}
        />
        {onCurrencyChange ? (
          <Touchable
            aria-label={`Currency: ${currency}`}
            onPress={() => pickCurrency('Currency', currency, onCurrencyChange)}
            style={styles.currency}
          >
            <Text variant="row">{currency}</Text>
            <Icon glyph={ChevronDown} color="muted" />
          </Touchable>
        ) : (
          <View style={styles.currency}>
            <Text variant="row" color="muted">
              {currency}
            </Text>
          </View>
        )}
      </View>
      {surprise !== undefined && !error && (
        <Text variant="detail" color="muted">{`Read as ${wordAmount(surprise, currency)}`}</Text>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingEnd: 96 },
  currency: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
});
