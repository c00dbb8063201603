import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';

const KINDS = {
  assistant: { scene: 'bouquet', openers: ['venue', 'budget', 'licence'] },
  dress: { scene: 'dress', openers: ['available', 'fitting', 'altered'] },
} as const;

interface Props {
  /** Left out for the assistant. */
  sellerName?: string;
  onOpener: (text: string) => void;
}

export function EmptyThread({ sellerName, onOpener }: Props): ReactNode {
  const kind = sellerName ? 'dress' : 'assistant';
  const openers = KINDS[kind].openers.map((opener) => t(`chat.openers.${opener}`));
  return (
    <EmptyState
      picture={KINDS[kind].scene}
      title={t(`chat.empty.${kind}Title`, { name: sellerName ?? '' })}
      message={t(`chat.empty.${kind}Message`)}
    >
      <View className="items-center">
        {openers.map((text) => (
          <Chip key={text} label={text} onPress={() => onOpener(text)} />
        ))}
      </View>
    </EmptyState>
  );
}
