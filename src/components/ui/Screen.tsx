import { useNavigation } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { TakesTaps } from './Tap';

/** On a slow phone, the second tap of two lands on the screen that the first has just left. */
export function TapsWhileInFront({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isInFront = useCallback(() => navigation.isFocused(), [navigation]);
  return <TakesTaps value={isInFront}>{children}</TakesTaps>;
}

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Says what being offline means on this screen. */
  offlineMessage?: string;
  /** The tab bar already keeps its screens clear of the home bar. */
  inTabs?: boolean;
}

export function Screen({ children, offlineMessage, inTabs, ...header }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingBottom: inTabs ? 0 : bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <TapsWhileInFront>
          <Header {...header} />
          <OfflineBanner message={offlineMessage} />
          <View className="flex-1 bg-background">{children}</View>
        </TapsWhileInFront>
      </KeyboardAvoidingView>
    </View>
  );
}

interface PartProps {
  children: ReactNode;
  className?: string;
}

/** A screen's scrolling column, centred on a wide window. */
export function Page({ children, className }: PartProps): ReactNode {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <View className={twMerge('w-full max-w-page grow gap-3 self-center p-4', className)}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Holds the main action below whatever scrolls. */
export function StickyBar({ children, className }: PartProps): ReactNode {
  return (
    <View className="border-t border-line bg-surface">
      <View className={twMerge('w-full max-w-page gap-2 self-center px-4 py-3', className)}>
        {children}
      </View>
    </View>
  );
}
