import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { letSheetClose } from '../sheetClosing';
import type { ContactServices, Reading } from './services';

async function read(): Promise<Reading> {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return 'denied';
  const details = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  return {
    contacts: details.map(({ fullName, phones }) => ({
      name: fullName ?? '',
      // Optional in the native record, whatever its type says.
      numbers: (phones ?? []).flatMap(({ number }) => number ?? []),
    })),
    isWhole: accessPrivileges !== 'limited',
  };
}

export const createContacts = (): ContactServices | undefined => ({
  isAllowed: async () => (await getPermissionsAsync()).granted,
  read,
  async readMore() {
    await Contact.presentAccessPicker();
    return read();
  },
  async draftText(number, text) {
    if (!(await isAvailableAsync())) return false;
    await letSheetClose();
    await sendSMSAsync(number, text);
    return true;
  },
});
