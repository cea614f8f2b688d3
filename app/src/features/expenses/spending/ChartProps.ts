import type { Outlay } from '@friends/core/expenses/spending';
import type { Currency } from '@friends/core/money/currency';

/** A chart of which one bar may be picked. */
export interface ChartProps<Value> {
  outlays: readonly Outlay[];
  currency: Currency;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}
