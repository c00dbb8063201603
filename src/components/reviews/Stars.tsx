import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { STARS } from '@/domain/reviews';
import { t } from '@/i18n';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';

function OneStar({ lit, size }: { lit: boolean; size: number }): ReactNode {
  return <Icon glyph={Star} tone={lit ? 'star' : 'outline'} filled={lit} size={size} />;
}

export function Stars({ rating }: { rating: number }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: rating })}
      className="flex-row gap-0.5"
    >
      {STARS.map((count) => (
        <OneStar key={count} lit={count <= rating} size={14} />
      ))}
    </View>
  );
}

export function StarPicker({
  rating,
  onChange,
}: {
  rating: number;
  onChange: (rating: number) => void;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label={t('reviews.rating')} className="-ml-1.5 flex-row gap-1">
      {STARS.map((count) => (
        <Tap
          key={count}
          role="radio"
          aria-label={t('reviews.stars', { count })}
          aria-checked={count === rating}
          onPress={() => onChange(count)}
          className="items-center"
        >
          <OneStar lit={count <= rating} size={32} />
        </Tap>
      ))}
    </View>
  );
}
