import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Thread } from '@/domain/chat';
import { formatDay } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { dotted } from '@/domain/text';
import { t } from '@/i18n';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type DressProps = { dress: NonNullable<Thread['dress']> };

export function DressThumbnail({ dress }: DressProps): ReactNode {
  return (
    <Photo
      bucket="dresses"
      path={dress.onSale?.photo}
      fallback="dress"
      className="h-11 w-11 rounded-xl"
    />
  );
}

function Listing({ dress }: DressProps): ReactNode {
  const { id, title, standing, onSale } = dress;
  return (
    <Row
      title={title}
      caption={
        onSale
          ? dotted(formatMoney(onSale.priceJmd), t('chat.dress.size', { size: onSale.size }))
          : t(`chat.dress.offSale.${standing}`)
      }
      leading={<DressThumbnail dress={dress} />}
      onPress={onSale ? () => router.push(`/dress/${id}`) : undefined}
      className="px-4 py-2"
    />
  );
}

function WeddingFacts({ wedding }: Pick<Thread, 'wedding'>): ReactNode {
  if (!wedding)
    return (
      <Text variant="caption" className="p-3 text-center">
        {t('staff.chats.noWedding')}
      </Text>
    );
  const facts = [
    [
      t('staff.chats.date'),
      wedding.date ? formatDay(wedding.date, 'shortWithYear') : t('staff.chats.noDate'),
    ],
    [t('staff.chats.parish'), wedding.parish],
    [t('staff.chats.budget'), formatMoney(wedding.budgetJmd)],
  ];
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-4 py-2.5">
      {facts.map(([label, fact]) => (
        <View key={label}>
          <Text variant="label">{label}</Text>
          <Text variant="mono">{fact}</Text>
        </View>
      ))}
    </View>
  );
}

/** What a thread is about: the dress or, for staff, the wedding. */
export function ThreadSubject({ thread }: { thread: Thread }): ReactNode {
  if (thread.part === 'couple') return null;
  return (
    <View className="border-b border-line bg-surface">
      <View className="w-full max-w-page self-center">
        {thread.dress ? (
          <Listing dress={thread.dress} />
        ) : (
          <WeddingFacts wedding={thread.wedding} />
        )}
      </View>
    </View>
  );
}
