import { plainAmount, wordAmount } from '@friends/core/money/words';
import type { BillFields, Scanned } from '@friends/core/receipts/prefill';
import type { ReactNode } from 'react';
import { FilterChip } from '../../ui/FilterChip';
import { ScanStatus } from './ScanStatus';

export interface OfBillFields {
  fields: BillFields;
  onFill: (changes: Partial<BillFields>) => void;
}

/** Offers the likely amounts or, if the total is clear but the form has another, just that. */
export function Findings({ scanned, fields, onFill }: OfBillFields & { scanned: Scanned }): ReactNode {
  const { total, likely, currency, expectedCurrency } = scanned;
  const choices = (total ? [total] : likely).map((each) => {
    const choice = {
      amount: plainAmount(each, currency ?? expectedCurrency),
      currency: currency ?? fields.currency,
    };
    return {
      label: currency ? wordAmount(each, currency) : choice.amount,
      isOn: choice.amount === fields.amount && choice.currency === fields.currency,
      onPress: () => onFill(choice),
    };
  });

  if (choices.length === 0)
    return (
      <ScanStatus
        title="No amount found"
        detail="The photo is kept. Type the amount, or try a sharper photo."
      />
    );
  if (total && choices[0]?.isOn)
    return <ScanStatus title="Receipt read" detail="Check the details before you save." />;
  return (
    <ScanStatus
      title={total ? 'Receipt read' : 'Which is the total?'}
      detail={total ? 'Tap its total to use it.' : 'Pick one, or type the amount.'}
    >
      {choices.map((choice) => (
        <FilterChip key={choice.label} type="radio" {...choice} />
      ))}
    </ScanStatus>
  );
}
