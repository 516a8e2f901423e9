import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { Jost_700Bold } from '@expo-google-fonts/jost/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** Whether text and icons can be drawn. If a font fails to load, the system's stands in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ Jost_400Regular, Jost_600SemiBold, Jost_700Bold, ...Ionicons.font });
  return loaded || error !== null;
}
