/** A line of facts, without those that are empty. */
export const joined = (parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);
