import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const TABS = [
  { route: 'index', label: 'shell.tabs.home', glyph: House },
  { route: 'plan', label: 'shell.tabs.plan', glyph: ListChecks },
  { route: 'vendors', label: 'vendors.title', glyph: Store },
  { route: 'discover', label: 'discover.title', glyph: Compass },
  { route: 'profile', label: 'shell.tabs.profile', glyph: UserRound },
] as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  current: boolean;
}

const Tab = memo(function Tab({
  tab: { route, label, glyph },
  current,
  navigation,
}: TabProps): ReactNode {
  const profile = useProfile();
  const tone = current ? 'accent' : 'muted';
  return (
    <Tap
      role="tab"
      aria-selected={current}
      onPress={() => navigation.navigate(route, undefined, { merge: true })}
      className="flex-1 items-center gap-0.5 py-2"
    >
      {route === 'profile' && profile ? (
        <Avatar
          name={profile.display_name ?? profile.email}
          tint={current ? 'accent' : 'neutral'}
          size={24}
        />
      ) : (
        <Icon glyph={glyph} tone={tone} size={24} />
      )}
      <Text
        variant="control"
        tone={tone}
        maxFontSizeMultiplier={1.2}
        className="text-[11px] leading-[16px]"
      >
        {t(label)}
      </Text>
    </Tap>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View className="border-t border-line bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-page flex-row self-center">
        {TABS.map((tab) => (
          <Tab
            key={tab.route}
            tab={tab}
            current={state.routes[state.index]?.name === tab.route}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
