import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

/** Returns true once the bundled fonts have loaded, or failed and the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  return isLoaded || error !== null;
}
