import { DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider, useTheme } from 'react-native-paper';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { BehindOverlays } from '@/components/ui/Overlay';
import { useTimeZoneWatch } from '@/hooks/useToday';
import { useDevice } from '@/store/device';
import { useScheme } from '@/theme/ThemeScope';
import { palettes } from '@/theme/tokens';
import { BaseProviders } from './BaseProviders';
import { GestureRoot } from './GestureRoot';

function ThemedLibraries({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  // Importing one of Paper's themes by name would bundle every one of its components.
  const paperDefaults = useTheme().colors;
  const { paper, navigator } = useMemo(() => {
    const colours = palettes[scheme];
    const dark = scheme === 'dark';
    const shared = { primary: colours.accent, background: colours.background };
    return {
      // With no `animation` of ours, Paper follows the system's reduced-motion setting.
      paper: {
        dark,
        colors: {
          ...paperDefaults,
          ...shared,
          surface: colours.surface,
          surfaceVariant: colours.line,
          onSurface: colours.ink,
          backdrop: colours.scrim,
        },
      },
      navigator: {
        ...DefaultTheme,
        dark,
        colors: {
          ...shared,
          card: colours.surface,
          text: colours.ink,
          border: colours.line,
          notification: colours.accent,
        },
      },
    };
  }, [scheme, paperDefaults]);

  return (
    <ThemeProvider value={navigator}>
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeProvider>
  );
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const appearance = useDevice((device) => device.appearance);
  useTimeZoneWatch();
  return (
    <GestureRoot>
      <BaseProviders appearance={appearance}>
        <ThemedLibraries>
          <BehindOverlays>{children}</BehindOverlays>
          <FeedbackHost />
        </ThemedLibraries>
      </BaseProviders>
    </GestureRoot>
  );
}
