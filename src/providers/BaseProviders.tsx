import '../../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { queryClient } from '@/lib/queryClient';
import type { Appearance } from '@/store/device';
import { ThemeScope } from '@/theme/ThemeScope';

interface Props {
  appearance?: Appearance;
  children: ReactNode;
}

/** All that a guest's RSVP page needs, and the ground for the rest of the app. */
export function BaseProviders({ appearance = 'system', children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope scheme={scheme}>{children}</ThemeScope>
    </QueryClientProvider>
  );
}
