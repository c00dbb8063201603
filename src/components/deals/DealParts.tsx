import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { daysBetween, formatDay } from '@/domain/dates';
import { useJamaicaToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { attempt, toast } from '@/store/feedback';
import type { Deal } from '@/types/content';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { CATEGORY_SCENES } from '../vendors/labels';

/** Further off than this, a day and month could be taken for the wrong year's. */
const YEAR_SHOWN_FROM_DAYS = 270;

export function DealPhoto({ deal, className }: { deal: Deal; className: string }): ReactNode {
  return (
    <Photo
      bucket="catalogue"
      path={deal.photo_urls[0]}
      fallback={CATEGORY_SCENES[deal.category]}
      className={className}
    />
  );
}

export function DealEnd({ deal }: { deal: Deal }): ReactNode {
  const days = daysBetween(useJamaicaToday(), deal.ends_at);
  if (days === 0 || days === 1)
    return (
      <Text variant="control" tone="warning">
        {t(days === 0 ? 'deals.ends.today' : 'deals.ends.tomorrow')}
      </Text>
    );
  const day = formatDay(deal.ends_at, days < YEAR_SHOWN_FROM_DAYS ? 'dayMonth' : 'shortWithYear');
  return <Text variant="caption">{t('deals.ends.on', { day })}</Text>;
}

export function ExclusiveBadge(): ReactNode {
  return (
    <View className="flex-row items-center gap-1 self-start rounded-full bg-tile px-2.5 py-1">
      <Icon glyph={Sparkles} tone="gold" size={12} />
      <Text variant="label" tone="gold" maxFontSizeMultiplier={1.4}>
        {t('deals.exclusive')}
      </Text>
    </View>
  );
}

async function copy(code: string): Promise<void> {
  toast((await setStringAsync(code)) ? t('deals.copied') : t('deals.notCopied', { code }));
}

function DealCode({ code }: { code: string }): ReactNode {
  return (
    <Tap
      aria-label={t('deals.copy', { code })}
      onPress={() => attempt(copy(code))}
      className="shrink"
    >
      <View className="flex-row items-center gap-2 rounded-full border border-dashed border-outline bg-surface px-3.5 py-1.5">
        <Text variant="mono" className="shrink">
          {code}
        </Text>
        <Icon glyph={Copy} size={14} />
      </View>
    </Tap>
  );
}

/** What is offered, on what terms, until when, and how to claim it. */
export function DealOffer({ deal }: { deal: Deal }): ReactNode {
  return (
    <View className="grow gap-1 px-3.5 pb-1.5 pt-3.5">
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <Text variant="section" level={2} className="shrink">
          {deal.title}
        </Text>
        {deal.exclusive && <ExclusiveBadge />}
      </View>
      {!!deal.terms && (
        <Text tone="muted" selectable>
          {deal.terms}
        </Text>
      )}
      <View className="mt-auto min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 content-center">
        <DealEnd deal={deal} />
        {deal.code ? (
          <DealCode code={deal.code} />
        ) : (
          <Text variant="caption">{t('deals.mention')}</Text>
        )}
      </View>
    </View>
  );
}
