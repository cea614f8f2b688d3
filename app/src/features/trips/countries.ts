import countries from '../../../assets/atlas/countries.json';

interface Country {
  name: string;
  /** In world-atlas. The smallest countries have none. */
  outlineId?: string;
}

const BY_CODE: Record<string, Country> = countries;

export const countryOf = (code: string): Country => BY_CODE[code] ?? { name: code };
