import { registerRootComponent } from 'expo';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RsvpScreen } from '@/components/rsvp/RsvpScreen';
import { useMonoFont } from '@/hooks/useMonoFont';
import { BaseProviders } from '@/providers/BaseProviders';
import { watchConnection } from '@/store/connection';

const [, , token = '', key = ''] = location.pathname.split('/');

function GuestPage(): ReactNode {
  useMonoFont();
  useEffect(() => watchConnection(), []);
  return (
    <SafeAreaProvider>
      <BaseProviders>
        <RsvpScreen link={{ token, key }} />
      </BaseProviders>
    </SafeAreaProvider>
  );
}

registerRootComponent(GuestPage);
