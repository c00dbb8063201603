import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { useDevice } from '@/store/device';

export default function TabsLayout(): ReactNode {
  const welcomed = useDevice((device) => device.welcomed);
  if (!welcomed) return <Redirect href="/welcome" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
