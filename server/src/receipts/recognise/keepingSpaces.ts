import type { OrtInferenceSession } from 'paddleocr';

const MIN_CHANCE_OF_SPACE = 0.1;

/**
 * The model learnt mostly from Chinese, and runs words together. So after a letter, a fair chance of a space
 * counts as one. For each step it gives the chance of no character, then of each of `characters`, then of a space.
 */
export function keepingSpaces(session: OrtInferenceSession, characters: string[]): OrtInferenceSession {
  const letters = characters.flatMap((character, index) =>
    /\p{Script=Latin}/u.test(character) ? index + 1 : [],
  );
  const space = characters.length + 1;

  function addSpaces(chances: Float32Array): void {
    let isAfterLetter = false;
    for (let start = 0; start < chances.length; start += space + 1) {
      const chanceOf = (index: number): number => chances[start + index] ?? 0;
      if (chanceOf(0) < 0.5) {
        isAfterLetter = letters.some((letter) => chanceOf(letter) > 0.5);
      } else if (isAfterLetter && chanceOf(space) > MIN_CHANCE_OF_SPACE) {
        chances[start + space] = chanceOf(0) + chanceOf(space);
        isAfterLetter = false;
      }
    }
  }

  return {
    inputNames: session.inputNames,
    outputNames: session.outputNames,
    async run(feeds) {
      const outputs = await session.run(feeds);
      for (const { data } of Object.values(outputs)) addSpaces(data as Float32Array);
      return outputs;
    },
  };
}
