export interface Contact {
  /** Empty for a contact that is only a number. */
  name: string;
  /** As they were saved. */
  numbers: string[];
}

export interface AddressBook {
  contacts: Contact[];
  /** False when the person chose which contacts the app gets. */
  isWhole: boolean;
}

export type Reading = AddressBook | 'denied' | 'cancelled';

export interface ContactServices {
  /** Whether `read` would answer without asking the person. */
  isAllowed(): Promise<boolean>;
  /** Call it from a tap, since the system may ask or show its picker. */
  read(): Promise<Reading>;
  /** Only after a book that was not whole. */
  readMore(): Promise<Reading>;
  /** Opens a text message for the person to send. False on a device that sends none. */
  draftText(number: string, text: string): Promise<boolean>;
}
