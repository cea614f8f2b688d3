import { Platform } from 'react-native';

const SHEET_CLOSING_MS = 400;

/** iOS can't present a screen of its own while the menu that offered it is still closing. */
export async function letSheetClose(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, SHEET_CLOSING_MS));
}
