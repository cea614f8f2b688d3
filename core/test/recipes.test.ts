import { expect, test } from 'vitest';
import { DishDraft, withIngredients } from '../src/menu/draft';
import { ingredientsFor, ingredientsIn } from '../src/menu/recipe';
import { BLANK_DISH } from '../src/menu/rows';
import { wordItem } from '../src/quantities/words';

const paste = (text, draft = { ...BLANK_DISH, name: 'Soup' }) =>
  DishDraft.safeParse({ ...draft, ...withIngredients(draft, text) });
const read = (text) => ingredientsIn(text).map(wordItem);

test.each([
  'Serves 6',
  'SERVES: 6–8',
  'Serves six as a starter',
  'Servings:\n6',
  '6 servings',
  'Yield: 6 to 8 servings',
  'Original recipe (1X) yields 6 servings',
  'For 6 people:',
  'Ingredients (serves 6)',
  'Ingredients for 6 people',
  'Leek soup (serves 6)',
  'Prep: 10 mins | Serves 6',
])('%j gives the servings and is no ingredient', (line) => {
  const { servings, ingredients } = paste(`${line}\n2 leeks\nsalt`).data;
  expect([servings, read(ingredients)]).toEqual([6, ['2 leeks', 'salt']]);
});

test('a whole recipe gives the name, the link, the method and the ingredients under their headings', () => {
  const text = [
    '# Pasta bake',
    'A family favourite.',
    'https://example.com/bake',
    'Cooking time',
    '30 mins',
    'Serves 2',
    '',
    '**Ingredients**',
    '- 200g/7oz pasta',
    'For the sauce:',
    '- 1 onion, chopped',
    '- olive oil, for frying',
    'TOPPING',
    '▢ ½ cup breadcrumbs',
    'To serve: basil',
    'Method',
    '1. Boil 2 litres of water.',
  ].join('\r\n');
  const dish = paste(text, BLANK_DISH).data;
  expect(dish).toMatchObject({
    name: 'Pasta bake',
    url: 'https://example.com/bake',
    method: '1. Boil 2 litres of water.',
  });
  expect(ingredientsFor(3, dish).map(({ heading, items }) => [heading, ...items.map(wordItem)])).toEqual([
    ['', '300 g pasta'],
    ['For the sauce', '1½ onions', 'olive oil'],
    ['TOPPING', '¾ cup breadcrumbs'],
    ['To serve', 'basil'],
  ]);
});

test.each([
  '1/2x\n1x\n2x\nUS Customary – Metric\n1 leek, finely sliced\n1½ cups rice\nAdd to shopping list',
  '1\nleek\nfinely sliced\n1½\ncups rice',
  '1 leek finely sliced\n1½ cups rice\nMethod: boil 2 l water',
  '1 leek, finely sliced\nFor serving\n1½ cups rice\n\n1. Boil 2 l water.',
])('%j, as copied from a page, reads like a clean recipe', (text) => {
  expect(ingredientsIn(text)).toEqual(ingredientsIn('1 leek, finely sliced\n1½ cups rice'));
});

test('what only looks like a heading or a fact stays an ingredient', () => {
  const lines = ['sauce', '4 portions salmon', 'cooking apples', 'Total yoghurt', '1 pizza kit'];
  expect(read(`${lines.join('\n')} (serves 2)`)).toEqual(lines);
  expect(read('pasta, pesto, 2 tomatoes')).toEqual(['pasta', 'pesto', '2 tomatoes']);
  expect(read('2 leeks\nIngredients (sauce)\n1 egg')).toEqual(['2 leeks', '1 egg']);
});

test('servings that were corrected by hand outlast further typing', () => {
  const corrected = { ...BLANK_DISH, name: 'Soup', ingredients: 'Serves 6\n2 leeks', servings: 3 };
  expect(paste('Serves 6\n2 leeks\nsalt', corrected).data.servings).toBe(3);
});

test('too many or too long lines are refused in words', () => {
  expect(
    ['egg\n'.repeat(101), 'Stir well. '.repeat(30)].map((text) => paste(text).error.issues[0].message),
  ).toEqual([
    'Use at most 100 lines of ingredients.',
    'Use at most 300 characters a line. Steps go under a line that says Method.',
  ]);
});
