import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Budget } from '@/components/budget/Budget';
import { Checklist } from '@/components/checklist/Checklist';
import { GuestList } from '@/components/guests/GuestList';
import { TabScreen } from '@/components/shell/TabScreen';
import { WithWedding } from '@/components/shell/WithWedding';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { Toolbar } from '@/components/ui/Toolbar';
import { Wishlist } from '@/components/wishlist/Wishlist';
import { t } from '@/i18n';
import { gate } from '@/store/gate';

const TOOLS = [
  { name: 'checklist', Tool: Checklist, addLabel: 'checklist.add', addRoute: '/task/new' },
  { name: 'guests', Tool: GuestList, addLabel: 'guests.add', addRoute: '/guest/new' },
  { name: 'budget', Tool: Budget, addLabel: 'budget.add', addRoute: '/budget/new' },
  { name: 'wishlist', Tool: Wishlist, addLabel: 'wishlist.add', addRoute: '/vendors' },
] as const;

export default function PlanRoute(): ReactNode {
  const params = useLocalSearchParams<{ tool?: string }>();
  const { name, Tool, addLabel, addRoute } =
    TOOLS.find((tool) => tool.name === params.tool) ?? TOOLS[0];
  // Vendors can be saved before there is a wedding.
  const isWishlist = name === 'wishlist';

  return (
    <TabScreen
      title={t('shell.tabs.plan')}
      offlineMessage={t('shell.offlinePlanning')}
      right={
        <IconButton
          look="accent"
          icon={Plus}
          label={t(addLabel)}
          onPress={() =>
            isWishlist ? router.navigate(addRoute) : gate('wedding', () => router.push(addRoute))
          }
        />
      }
    >
      <Toolbar>
        <Segments
          role="tab"
          label={t('shell.tools.label')}
          options={TOOLS.map((tool) => ({
            value: tool.name,
            label: t(`shell.tools.${tool.name}`),
          }))}
          value={name}
          onChange={(tool) => router.setParams({ tool })}
        />
      </Toolbar>
      {isWishlist ? (
        <Wishlist />
      ) : (
        <WithWedding>{(wedding) => <Tool wedding={wedding} />}</WithWedding>
      )}
    </TabScreen>
  );
}
