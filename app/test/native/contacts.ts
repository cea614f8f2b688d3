import { Platform } from 'react-native';

/** With `limited` access, which only iOS has, the app sees the first `chosen` contacts. */
export const addressBook = { contacts: [], access: 'none', chosen: 1, timesAsked: 0, texts: [] };

const permission = async () => ({
  granted: addressBook.access !== 'none',
  ...(Platform.OS === 'ios' && { accessPrivileges: addressBook.access }),
});

class Contact {
  static async getAllDetails(fields) {
    const { contacts, access, chosen } = addressBook;
    if (access === 'none') throw new Error('Missing permission');
    return contacts
      .slice(0, access === 'limited' ? chosen : undefined)
      .map((contact) => Object.fromEntries(fields.map((field) => [field, contact[field]])));
  }

  static async presentAccessPicker() {
    addressBook.chosen++;
  }
}

export const contactModules = {
  ExpoContactsNext: {
    Contact,
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      addressBook.timesAsked++;
      return permission();
    },
  },
  ExpoSMS: {
    isAvailableAsync: async () => true,
    sendSMSAsync: async (numbers, text) => void addressBook.texts.push([numbers, text]),
  },
};
