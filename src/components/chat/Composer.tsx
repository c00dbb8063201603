import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '@/domain/chat';
import { groupDigits } from '@/domain/money';
import type { Draft } from '@/hooks/chat/useDraft';
import { useVendor } from '@/hooks/vendors/useVendors';
import { t } from '@/i18n';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { FailureNotice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { StickyBar } from '../ui/Screen';
import { Text } from '../ui/Text';
import { categoryAndParish } from '../vendors/labels';
import { VendorPhoto } from '../vendors/VendorPhoto';
import { VendorPicker } from '../vendors/VendorPicker';

function AttachedVendor({ id, onRemove }: { id: string; onRemove: () => void }): ReactNode {
  const { data: vendor } = useVendor(id);
  return (
    <Card>
      <Row
        title={vendor?.name ?? t('chat.list.vendorCard')}
        caption={vendor && categoryAndParish(vendor)}
        icon={vendor ? undefined : Store}
        leading={vendor && <VendorPhoto vendor={vendor} className="h-11 w-11 rounded-xl" />}
        trailing={
          <IconButton look="bare" icon={X} label={t('chat.composer.detach')} onPress={onRemove} />
        }
        className="py-2 pl-2 pr-1"
      />
    </Card>
  );
}

export function Composer({
  draft,
  picksVendors,
}: {
  draft: Draft;
  picksVendors: boolean;
}): ReactNode {
  const [picking, setPicking] = useState(false);
  const { length } = draft.text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> & { key: string } =
      event.nativeEvent as { key: string };
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    draft.send();
  }

  return (
    <StickyBar className="px-3 py-2.5">
      <FailureNotice error={draft.failure} />
      {draft.vendorId !== null && (
        <AttachedVendor id={draft.vendorId} onRemove={() => draft.edit({ vendorId: null })} />
      )}
      {length > MAX_MESSAGE_LENGTH * 0.9 && (
        <Text variant="caption" tone={isTooLong ? 'danger' : 'muted'} className="text-right">
          {t('chat.composer.length', {
            length: groupDigits(length),
            limit: groupDigits(MAX_MESSAGE_LENGTH),
          })}
        </Text>
      )}
      <View className="flex-row items-center gap-1.5">
        {picksVendors && (
          <IconButton
            icon={Store}
            label={t('chat.composer.attach')}
            onPress={() => setPicking(true)}
          />
        )}
        <View className="flex-1">
          <Input
            filled
            round
            multiline
            label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            value={draft.text}
            onChangeText={(text) => draft.edit({ text })}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            className="max-h-32 min-h-0"
          />
        </View>
        <IconButton
          look="accent"
          icon={ArrowUp}
          label={t('chat.composer.send')}
          disabled={isTooLong || (length === 0 && !draft.vendorId)}
          onPress={draft.send}
        />
      </View>
      {picking && (
        <VendorPicker
          onPick={({ id }) => draft.edit({ vendorId: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </StickyBar>
  );
}
