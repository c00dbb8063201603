import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDay } from '@/domain/dates';
import { coupleName } from '@/domain/invitation';
import { dotted } from '@/domain/text';
import { countdown } from '@/domain/wedding';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import type { Wedding } from '@/types/plan';
import { Art } from '../ui/Art';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function CountdownTile({ wedding }: { wedding: Wedding }): ReactNode {
  const count = countdown(wedding.date, useToday());
  return (
    <Tap
      onPress={() => router.push('/wedding')}
      className="min-h-[134px] gap-1 overflow-hidden rounded-[20px] bg-tile py-4 pl-[18px] pr-[84px]"
    >
      <Art scene="posy" className="absolute -bottom-[84px] -right-[76px] h-[216px] w-[216px]" />
      <Text variant="label" tone="on-tile-muted" numberOfLines={2}>
        {coupleName(wedding.partner_names)}
      </Text>
      {count.state === 'ahead' ? (
        <Text
          tone="gold"
          maxFontSizeMultiplier={1.2}
          className="text-[20px] font-semibold leading-[60px]"
        >
          <Text
            variant="figure"
            tone="gold"
            maxFontSizeMultiplier={1.2}
            className="text-[56px] leading-[60px] tracking-[-3px]"
          >
            {count.days}
          </Text>{' '}
          {t('home.days', { count: count.days })}
        </Text>
      ) : (
        <Text variant="title" tone="gold">
          {t(`home.countdown.${count.state}`)}
        </Text>
      )}
      <Text tone="on-tile" className="text-[14px]">
        {dotted(wedding.date && formatDay(wedding.date), wedding.parish)}
      </Text>
    </Tap>
  );
}
