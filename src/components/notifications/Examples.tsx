import appIcon from '@assets/brand/icon.png';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { usePalette } from '@/theme/ThemeScope';
import { Row } from '../ui/Row';
import { FLOATING } from './InAppBanner';

const EXAMPLES = ['rsvp', 'chat', 'task', 'dress'] as const;
const EXAMPLE_HEIGHT = 74;
const APP_ICON = { width: 36, height: 36, borderRadius: 10 };
const REST_OF_SCREEN = 440;

/** A picture of a lock screen, with as many examples as leave the buttons below it in view. */
export function Examples(): ReactNode {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const room = (height - top - bottom) / fontScale - REST_OF_SCREEN;
  return (
    <View
      aria-hidden
      className="grow justify-center gap-3 px-7 pb-12"
      style={{ paddingTop: top + 24 }}
    >
      <LinearGradient
        colors={[palette['accent-soft'], palette['warning-soft']]}
        style={StyleSheet.absoluteFill}
      />
      {EXAMPLES.slice(0, Math.max(1, room / EXAMPLE_HEIGHT)).map((kind) => (
        <View key={kind} className="rounded-card bg-surface" style={FLOATING}>
          <Row
            title={t(`notifications.ask.examples.${kind}.title`)}
            caption={t(`notifications.ask.examples.${kind}.body`)}
            leading={<Image source={appIcon} alt="" style={APP_ICON} />}
          />
        </View>
      ))}
    </View>
  );
}
