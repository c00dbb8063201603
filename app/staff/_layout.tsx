import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffOnly } from '@/components/staff/StaffOnly';

export default function StaffLayout(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <StaffOnly>{children}</StaffOnly>}
    />
  );
}
