import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '@/theme/tokens';

/** Whether text may be drawn. A browser redraws when the font arrives; a phone does not. */
export function useMonoFont(): boolean {
  const [loaded, error] = useFonts({ [fonts.mono]: IBMPlexMono_500Medium });
  return loaded || error !== null || Platform.OS === 'web';
}
