import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RsvpScreen } from '@/components/rsvp/RsvpScreen';
import { CloseButton } from '@/components/ui/Header';

export default function RsvpRoute(): ReactNode {
  const { token, key } = useLocalSearchParams<{ token: string; key: string }>();
  return <RsvpScreen key={key} link={{ token, key }} exit={<CloseButton />} />;
}
