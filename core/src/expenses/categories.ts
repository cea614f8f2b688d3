import { z } from 'zod';
import { fold } from '../fold';

export const Category = z.enum([
  'groceries',
  'eatingOut',
  'drinks',
  'rent',
  'utilities',
  'household',
  'transport',
  'travel',
  'fun',
  'shopping',
  'gifts',
  'health',
  'children',
  'other',
]);
export type Category = z.infer<typeof Category>;

// Where a description fits several, the first wins: a "gift for the dinner" is a gift. A dash is a space.
const WORDS: [Category, string][] = [
  ['gifts', 'gift present flower bouquet donation cadeau geschenk regalo'],
  ['children', 'babysitter babysitting childcare daycare nursery school nappies diaper toy'],
  [
    'transport',
    'taxi cab uber lyft bolt train rail bus tram metro subway ferry fuel petrol diesel gas-station parking toll car bike scooter benzine',
  ],
  [
    'travel',
    'hotel hostel airbnb flight plane airline luggage camping campsite accommodation cabin ryanair easyjet',
  ],
  ['rent', 'rent mortgage huur miete loyer alquiler'],
  [
    'groceries',
    'groceries grocery supermarket market bakery butcher bread milk egg fruit vegetable snack weekly-shop big-shop aldi lidl tesco sainsbury asda waitrose albert-heijn jumbo carrefour rewe edeka mercadona spar coop costco walmart trader-joe boodschappen supermarkt',
  ],
  [
    'eatingOut',
    'dinner lunch breakfast brunch restaurant restaurante ristorante bistro meal food takeaway takeout pizza pizzeria sushi burger taco tapas curry kebab ramen noodle ice-cream deliveroo mcdonald',
  ],
  ['drinks', 'drink beer wine cocktail pub bar coffee tea cafe starbucks bier'],
  [
    'utilities',
    'internet wifi wi-fi broadband electricity energy gas water heating phone utilities insurance tax',
  ],
  [
    'household',
    'cleaner cleaning detergent soap toilet laundry furniture ikea plumber repair paint bulb garden hardware',
  ],
  [
    'fun',
    'ticket cinema movie film concert festival theatre museum zoo game bowling bouldering climbing football tennis padel ski pool party netflix spotify',
  ],
  ['health', 'pharmacy chemist medicine doctor dentist hospital vet gym sunscreen'],
  ['shopping', 'shopping clothes shoe book amazon electronics souvenir'],
];

const PATTERNS = WORDS.map(
  ([category, words]) =>
    [category, new RegExp(`\\b(${words.replaceAll(' ', '|').replaceAll('-', '[ -]')})(e?s)?\\b`)] as const,
);

export function guessCategory(description: string): Category {
  const folded = fold(description);
  return PATTERNS.find(([, pattern]) => pattern.test(folded))?.[0] ?? 'other';
}
