import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { loadAsync } from 'expo-font';

/** Never rejects: the app is still usable in the system's typeface. */
export async function loadFonts(): Promise<void> {
  await loadAsync({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold }).catch(() => undefined);
}
