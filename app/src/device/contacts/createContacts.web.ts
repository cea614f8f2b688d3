import type { ContactServices, Reading } from './services';

/** The Contact Picker API, which TypeScript's own types lack. */
declare const navigator: {
  contacts?: {
    select(
      properties: ['name', 'tel'],
      options: { multiple: boolean },
    ): Promise<{ name?: string[]; tel?: string[] }[]>;
  };
};

export function createContacts(): ContactServices | undefined {
  const picker = navigator.contacts;
  if (!picker) return undefined;
  const read = async (): Promise<Reading> => {
    const picked = await picker.select(['name', 'tel'], { multiple: true });
    if (picked.length === 0) return 'cancelled';
    return {
      contacts: picked.map(({ name, tel }) => ({ name: name?.[0] ?? '', numbers: tel ?? [] })),
      isWhole: false,
    };
  };
  return {
    isAllowed: () => Promise.resolve(false),
    read,
    readMore: read,
    draftText(number, text) {
      open(`sms:${number.replaceAll(/[^\d+]/g, '')}?body=${encodeURIComponent(text)}`);
      return Promise.resolve(true);
    },
  };
}
