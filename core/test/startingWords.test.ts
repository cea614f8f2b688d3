import { expect, test } from 'vitest';
import { startingWords } from '../src/events/startingWords';

test.each([
  ['Tacos?\nAt mine, from seven', 'Tacos?'],
  [
    'Shall we all go to the market on Saturday morning and cook?',
    'Shall we all go to the market on Saturday morning',
  ],
  ['🌮'.repeat(80), '🌮'.repeat(50)],
])('a message that is too long for a title loses no word in the event', (message, title) => {
  expect(startingWords(message)).toEqual({ title, description: message });
});
