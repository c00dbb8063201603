import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { dismissBanner, type Banner } from '@/notifications/banner';
import { openNotification } from '@/notifications/taps';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { KIND_ICONS } from './icons';

const SHOWN_FOR_MS = 7000;
const ENTRANCE_MS = 180;

export const FLOATING = { boxShadow: '0 6px 20px rgba(7, 11, 10, 0.16)' };

function DropIn({ children }: { children: ReactNode }): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  // Zero when the system asks for less motion.
  const { scale } = useTheme().animation;
  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_MS * scale,
      useNativeDriver: Platform.OS !== 'web',
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress, scale]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-24, 0] });
  return (
    <Animated.View style={{ opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}

export function InAppBanner({ title, body, payload }: Banner): ReactNode {
  const { top } = useSafeAreaInsets();
  const [pointedAt, setPointedAt] = useState(false);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(dotted(title, body));
  }, [title, body]);
  useEffect(() => {
    if (pointedAt) return;
    const timer = setTimeout(dismissBanner, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [pointedAt]);

  return (
    <View className="absolute w-full max-w-[480px] self-center px-2" style={{ top: top + 6 }}>
      <DropIn>
        <View
          role="alert"
          aria-label={t('notifications.banner')}
          className="flex-row items-center rounded-card border border-accent bg-surface pr-1"
          style={FLOATING}
          onPointerEnter={() => setPointedAt(true)}
          onPointerLeave={() => setPointedAt(false)}
        >
          <Row
            icon={KIND_ICONS[payload.kind]}
            tint={payload.kind === 'task' ? 'warning' : 'accent'}
            title={title}
            caption={body}
            captionLines={2}
            trailing={null}
            onPress={() => openNotification(payload)}
            className="flex-1 pr-0"
          />
          <IconButton look="bare" icon={X} label={t('common.dismiss')} onPress={dismissBanner} />
        </View>
      </DropIn>
    </View>
  );
}
