/** Folds full-width characters, and drops the invisible marks that come along when an address is copied. */
export function plainCharacters(typed: string): string {
  return typed
    .normalize('NFKC')
    .replaceAll(/\p{Cf}/gu, '')
    .trim();
}
