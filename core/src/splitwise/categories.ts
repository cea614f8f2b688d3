import { guessCategory } from '../expenses/categories';
import { fold } from '../fold';
import { Line } from './rows';

// The name in our own export, and then those in Splitwise's.
const NAMES: Record<Line['category'], string> = {
  payment: 'Payment, Zahlung, Paiement, Pago, Pagamento, Betaling, Betalning, Płatność, Pembayaran',
  groceries: 'Groceries, Lebensmittel',
  eatingOut: 'Eating out, Dining out, Food and drink',
  drinks: 'Drinks, Liquor',
  rent: 'Rent, Mortgage',
  utilities: 'Utilities, Electricity, Heat/gas, Water, TV/Phone/Internet, Trash, Insurance, Taxes',
  household: 'Household, Household supplies, Home, Cleaning, Furniture, Maintenance, Services, Pets',
  transport: 'Transport, Transportation, Bicycle, Bus/train, Car, Gas/fuel, Parking, Taxi',
  travel: 'Travel, Hotel, Plane',
  fun: 'Fun, Entertainment, Games, Movies, Music, Sports',
  shopping: 'Shopping, Clothing, Electronics',
  gifts: 'Gifts',
  health: 'Health, Medical expenses',
  children: 'Children, Childcare',
  other: 'Other',
};

const BY_NAME = new Map(
  Line.shape.category.options.flatMap((category) =>
    NAMES[category].split(', ').map((name) => [fold(name), category] as const),
  ),
);

export const nameOfCategory = (category: Line['category']): string => NAMES[category].replace(/,.*/, '');

/** Only what one person paid to one other can be a payment. "General" follows the description. */
export function readCategory(name: string, description: string, isTransfer: boolean): Line['category'] {
  const named = BY_NAME.get(fold(name).replace(/ - other$/, ''));
  return named && (named !== 'payment' || isTransfer) ? named : guessCategory(`${name} ${description}`);
}
