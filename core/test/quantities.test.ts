import fc from 'fast-check';
import { expect, test } from 'vitest';
import { thingsAskedFor } from '../src/lists/fromMessage';
import { Item, itemKey, mergeItems, scaleItem } from '../src/quantities/item';
import { ItemsText, readItems } from '../src/quantities/lines';
import { addQuantities, convert, subtractQuantities } from '../src/quantities/quantity';
import { readItem } from '../src/quantities/readItem';
import { readQuantities } from '../src/quantities/readQuantity';
import { wordItem, wordQuantities } from '../src/quantities/words';

const shown = ({ quantities, name, note }) =>
  [wordQuantities(quantities), name, note].filter(Boolean).join(' | ');

test.each([
  ['¾ cup sugar', 0.75, 'cup'],
  ['1½ l milk', 1.5, 'l'],
  ['1,5 kg potatoes', 1.5, 'kg'],
  ['0,250 kg cheese', 0.25, 'kg'],
  ['1,000 g flour', 1000, 'g'],
  ['.5 lb. ham', 0.5, 'lb'],
  ['1 1/2 Cups rice', 1.5, 'cup'],
  ['1-1/2 c. rice', 1.5, 'cup'],
  ['11/2 cups rice', 1.5, 'cup'],
  ['1 ½ T oil', 1.5, 'tbsp'],
  ['1⁄4 t salt', 0.25, 'tsp'],
  ['2 and 1/4 teaspoons yeast', 2.25, 'tsp'],
  ['one and a half pints stock', 1.5, 'pint'],
  ['a pound and a half of shrimp', 1.5, 'lb'],
  ['1 + 1/2 cups milk', 1.5, 'cup'],
  ['1 cup minus 2 tablespoons flour', 0.875, 'cup'],
  ['2 table spoons sugar', 2, 'tbsp'],
  ['2 pkgs. yeast', 2, 'package'],
  ['3 slice bacon', 3, 'slice'],
  ['1lb 2oz mince', 1.125, 'lb'],
  ['8 fl. oz. cream', 8, 'fl oz'],
])('“%s” is %d %s', (line, amount, unit) => {
  expect(readItem(line)).toEqual({ name: line.split(' ').at(-1), quantities: [{ amount, unit }], note: '' });
});

test.each([
  ['2 x 400g tins chickpeas, drained', '2 × 400 g tins | chickpeas | drained'],
  ['2x400g/14oz cans of beans', '2 × 400 g cans | beans'],
  ['1 (14 oz) can coconut milk', '1 × 14 oz can | coconut milk'],
  ['2 (8-ounce/225 g) packages cream cheese', '2 × 8 oz packages | cream cheese'],
  ['3 15-ounce cans hominy', '3 × 15 oz cans | hominy'],
  ['2-15 oz cans hominy', '2 × 15 oz cans | hominy'],
  ['400g tin of tomatoes', '400 g | tomatoes | tin'],
  ['Half a 5-ounce can tuna', '½ × 5 oz can | tuna'],
  ['1 jar (12 ounces) salsa', '1 × 12 oz jar | salsa'],
  ['4 x 150g/5½oz cod fillets', '4 × 150 g | cod fillets'],
  ['100g/3½oz butter, softened', '100 g | butter | softened'],
  ['900g/2lb 1oz plums', '900 g | plums'],
  ['1 cup (240 ml) buttermilk', '1 cup | buttermilk | 240 ml'],
  ['¾ cup plus 2 tablespoons sugar', '⅞ cup | sugar'],
  ['2-3 limes', '2–3 | limes'],
  ['1 to 1½ lbs okra', '1–1½ lb | okra'],
  ['500g-1kg mussels', '500–1000 g | mussels'],
  ['Juice of 1 lemon', '1 | lemon | juice'],
  ['grated zest and juice of half an orange', '½ | orange | grated zest and juice'],
  ['a pinch of salt', '1 pinch | salt'],
  ['small bunch dill', '1 bunch | dill | small'],
  ['half an onion', '½ | onion'],
  ['half a dozen eggs', '6 | eggs'],
  ['a couple of pears', '2 | pears'],
  ['About 2 heaped tbsp jam', '2 tbsp | jam | heaped'],
  ['3 garlic cloves, crushed', '3 cloves | garlic | crushed'],
  ['2 fat garlic cloves peeled and finely chopped', '2 cloves | garlic | fat, peeled and finely chopped'],
  ['2 pears - cored and diced', '2 | pears | cored and diced'],
  ['3 thyme sprigs', '3 sprigs | thyme'],
  ['2 tbsp oil for frying', '2 tbsp | oil | for frying'],
  ['400 g canned chopped tomatoes', '400 g | canned chopped tomatoes'],
  ['small pack coriander', '1 pack | coriander | small'],
  ['🥕 3 carrots', '3 | carrots | 🥕'],
  ['x2 milk', '2 | milk'],
  ['bananas 6', '6 | bananas'],
  ['bread 1 loaf', '1 loaf | bread'],
  ['Onion - 1 large, chopped', '1 | Onion | large, chopped'],
  ['Salt - a pinch', '1 pinch | Salt'],
  ['4 cloves', '4 | cloves'],
  ['2 tin openers', '2 | tin openers'],
  ['2 T shirts', '2 | T shirts'],
  ['1 cup 2% milk', '1 cup | 2% milk'],
  ['3cm piece ginger', '3 cm | piece ginger'],
  ['6 boneless, skinless thighs, trimmed', '6 | boneless, skinless thighs | trimmed'],
  ['2 onions (red if possible), sliced', '2 | onions | red if possible, sliced'],
  ['eggs x6', '6 | eggs'],
  ['eggs (12)', '12 | eggs'],
  ['7up x 2', '2 | 7up'],
  ['milk 2l', '2 litres | milk'],
  ['potatoes: 2 kg', '2 kg | potatoes'],
  ['tonic 3 bottles', '3 bottles | tonic'],
])('“%s” reads as %s', (line, expected) => {
  expect(shown(readItem(line))).toBe(expected);
});

test.each([
  '7up',
  '7 Up',
  '2% milk',
  '5 spice powder',
  '00 flour',
  '80/20 ground beef',
  'half-and-half',
  'half and half',
  'five-spice',
  'vitamin B12',
  'WD-40',
  'nappies size 4',
  'nappies 4',
  'batteries 2032',
  'omega 3',
  'paracetamol 500mg',
  '13 amp fuse',
  '30 litre bin bags',
  'screws 4 x 40',
  '9-inch pie crust',
  'tin foil',
  'a little oil, for frying',
  'salt and pepper',
  '1/0 cup sugar',
  '500 g',
  '99999999999 eggs',
])('“%s” is kept whole', (line) => {
  expect(readItem(line)).toEqual({ name: line, quantities: [], note: '' });
});

test.each([
  [
    'Ingredients\r\n\r\nFor the sauce:\r\n• 2 leeks\r\n- [ ] 1 l milk\r\n3. salt\r\n',
    '2 leeks/1 litre milk/salt',
  ],
  ['\ufeff2\u00a0kg\tpotatoes\neggs\t6\n', '2 kg potatoes/6 eggs'],
  ['milk, 6 eggs, chopped tomatoes; 1,5 kg rice', 'milk/6 eggs/chopped tomatoes/1.5 kg rice'],
  ['2 peppers, seeds removed, cut in strips', '2 peppers'],
  ['wine, red, eggs and bread', 'wine, red/eggs/bread'],
  ['milk semi-skimmed, 6 boneless, skinless thighs', 'milk semi-skimmed/6 boneless, skinless thighs'],
  ['1.milk\n2)eggs', 'milk/eggs'],
  ['cheese (brie, cheddar)', 'cheese (brie, cheddar)'],
])('the text %j holds %s', (text, expected) => {
  expect(readItems(text).map(wordItem).join('/')).toBe(expected);
});

test('a text past a limit is refused with the limit', () => {
  const errors = [' - \n', 'milk\n'.repeat(201), 'x'.repeat(301)].map(
    (text) => ItemsText.safeParse(text).error,
  );
  expect(errors.map(({ issues }) => issues[0].message)).toEqual([
    'Write at least one item.',
    'Add at most 200 lines at a time.',
    'Use at most 300 characters a line.',
  ]);
});

test.each([
  ['Who is passing a shop? We still need limes and coriander', ['limes', 'coriander']],
  ['Can you get some milk, 6 eggs and 1.5 kg rice, please?', ['milk', '6 eggs', '1.5 kg rice']],
  ['We need milk and can you also get bread? And jam 🙏', ['milk', 'bread', 'jam']],
  ['Can someone buy loo roll when they get a chance', ['loo roll']],
  ['When you get out, grab salt and vinegar crisps on your way xx', ['salt and vinegar crisps']],
  ['For Saturday:\n- crisps\n- mac and cheese', ['crisps', 'mac and cheese']],
])('the message %j asks for %j', (message, things) => {
  expect(thingsAskedFor(message)).toEqual(things);
});

test.each([
  ['2 leeks', '1 leek', '3 leeks'],
  ['1 leek', '1 Leek', '2 Leeks'],
  ['1 chilli', '2 chillies', '3 chillies'],
  ['1 pie', '2 pies', '3 pies'],
  ['1 ham & leek quiche', '2 ham and leek quiches', '3 ham and leek quiches'],
  ['300 g rice', '0.5 kg rice', '800 g rice'],
  ['750 ml milk', '750 ml milk', '1.5 litres milk'],
  ['1 tbsp crème fraîche', '3 tsp creme fraiche', '2 tbsp crème fraîche'],
  ['2-3 limes', 'a lime', '3–4 limes'],
  ['2 carrots', '300 g carrots', '2 + 300 g carrots'],
  ['1 pint milk', '1 l milk', '1 pint + 1 litre milk'],
  ['1 x 400g tin beans', '2 x 200g tins beans', '1 × 400 g tin + 2 × 200 g tins beans'],
  ['2 l milk', 'milk', '2 litres milk'],
])('%s and %s make %s', (...lines) => {
  const [a, b] = lines.map((line) => readItem(line));
  expect(itemKey(a.name)).toBe(itemKey(b.name));
  expect(wordItem(mergeItems(a, b))).toBe(lines[2]);
});

test.each([
  ['400 g pasta', 6 / 4, '600 g pasta'],
  ['800 g pasta', 6 / 4, '1.2 kg pasta'],
  ['1 leg of lamb', 2, '2 legs of lamb'],
  ['3 eggs', 1 / 3, '1 egg'],
  ['⅓ cup oil', 3, '1 cup oil'],
  ['salt', 2, 'salt'],
])('%s times %d is %s', (line, factor, expected) => {
  expect(wordItem(scaleItem(readItem(line), factor))).toBe(expected);
});

const quantityIn = (...units) =>
  fc.record({
    amount: fc.integer({ min: 1, max: 39 }).map((quarters) => quarters / 4),
    unit: fc.constantFrom(...units),
  });

test('adding weights in any order loses none, and taking the sum away leaves nothing', () => {
  const grams = (quantity) => convert(quantity, { unit: 'g' }).amount;
  fc.assert(
    fc.property(fc.array(quantityIn('g', 'kg', 'oz', 'lb'), { minLength: 1 }), (parts) => {
      const total = addQuantities([], parts);
      expect(total.map(grams)).toEqual([
        expect.closeTo(
          parts.map(grams).reduce((a, b) => a + b),
          3,
        ),
      ]);
      expect(subtractQuantities(total, addQuantities([], parts.toReversed()))).toEqual([]);
    }),
    { seed: 7 },
  );
});

test('a quantity reads back as it is worded', () => {
  fc.assert(
    fc.property(
      quantityIn(undefined, 'g', 'l', 'cup', 'fl oz', 'tin', 'loaf', 'pinch'),
      fc.boolean(),
      (part, isRange) => {
        const quantity = {
          ...part,
          ...(isRange && { upTo: 12 }),
          ...(part.unit === 'tin' && { size: '400 g' }),
        };
        expect(readQuantities(wordQuantities([quantity]))).toEqual([quantity]);
      },
    ),
    { seed: 7 },
  );
});

test('any text that is let through gives items that can be stored', () => {
  const piece = fc.constantFrom(
    ...'1 0 2½ 3/4 , . ( ) - / x g cup tin a of half to egg 🌮 % : +'.split(' '),
    ' ',
    ' ',
    '\n',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 14 }), (typed) => {
      const text = ItemsText.safeParse(typed).data;
      fc.pre(text !== undefined);
      expect(Item.array().min(1).safeParse(readItems(text)).error).toBeUndefined();
    }),
    { seed: 7, numRuns: 3000 },
  );
});
