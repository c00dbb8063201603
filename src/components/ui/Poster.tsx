import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, TapsWhileInFront } from './Screen';

/** A screen with no header: a picture and a few words over its actions. A card on a wide window. */
export function Poster({
  children,
  actions,
}: {
  children: ReactNode;
  actions: ReactNode;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page className="max-w-[520px] gap-0 overflow-hidden border-line bg-surface p-0 md:my-8 md:rounded-sheet md:border">
      {children}
      <View className="gap-3 px-6 pt-2" style={{ paddingBottom: bottom + 20 }}>
        <TapsWhileInFront>{actions}</TapsWhileInFront>
      </View>
    </Page>
  );
}
