import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { Currency, type MinorUnits } from '../money/currency';
import { FileId } from '../sync/files';

/** What a receipt says. Null is for what it does not say clearly. */
export interface Receipt {
  total: MinorUnits | null;
  /** The amounts that could be the total, the likeliest first. */
  likely: MinorUnits[];
  /** If null, the amounts are in the currency that was expected. */
  currency: Currency | null;
  date: string | null;
  merchant: string | null;
}

/** Reads a photo that the caller has uploaded. After `reading`, ask again: the work goes on meanwhile. */
export const scanReceiptEndpoint = defineEndpoint(
  '/api/receipts/scan',
  z.object({ fileId: FileId, expectedCurrency: Currency }),
).answers<Receipt | 'reading'>();
