import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { statusOf } from '@/domain/guests';
import { NO_FILTER, useGuestFilter } from '@/hooks/guests/useGuestFilter';
import { useBackButton } from '@/hooks/useBackButton';
import { usePlanRows } from '@/hooks/usePlanRows';
import { t } from '@/i18n';
import { attempt } from '@/store/feedback';
import { inviteSelected, sendInvitations, useMailing } from '@/store/mailing';
import type { Wedding } from '@/types/plan';
import { Button, TextButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { LiveText } from '../ui/LiveText';
import { StickyBar } from '../ui/Screen';
import { Text } from '../ui/Text';
import { GuestFilters } from './GuestFilters';
import { GuestRow } from './GuestRow';
import { GuestTotals } from './GuestTotals';
import { NoGuests } from './NoGuests';

export function GuestList({ wedding }: { wedding: Wedding }): ReactNode {
  const guests = usePlanRows('guests');
  const { shown, filter, changeFilter } = useGuestFilter(guests);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const select = useCallback(
    (id: string, ticked: boolean) => setTicks((others) => ({ ...others, [id]: ticked })),
    [],
  );
  const selected = guests.filter(({ id }) => ticks[id]);
  useBackButton(selected.length > 0, () => setTicks({}));
  // Only once a send has begun, so that cancelling a question about it keeps the selection.
  useEffect(() => useMailing.subscribe(() => setTicks({})), []);
  if (guests.length === 0) return <NoGuests />;

  const failedIds = guests.filter((guest) => guest.needs_retry).map(({ id }) => id);

  return (
    <>
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GuestRow
            guest={item}
            wedding={wedding}
            selected={ticks[item.id] ?? false}
            onSelect={select}
            first={index === 0}
            last={index === shown.length - 1}
          />
        )}
        ListHeaderComponent={
          <View className="-mt-1 gap-3">
            <GuestTotals guests={guests} />
            {failedIds.length > 0 && (
              <Button
                look="danger"
                icon={RotateCw}
                label={t('invitations.retryFailed')}
                onPress={() => attempt(sendInvitations(failedIds, wedding.date))}
              />
            )}
            <GuestFilters wedding={wedding} filter={filter} onChange={changeFilter} />
            <View className="-mt-4 flex-row items-center justify-between">
              <LiveText variant="label">{t('guests.shown', { count: shown.length })}</LiveText>
              <TextButton
                label={t(selected.length ? 'guests.clearSelection' : 'guests.selectAll')}
                onPress={() =>
                  setTicks(
                    selected.length ? {} : Object.fromEntries(shown.map(({ id }) => [id, true])),
                  )
                }
              />
            </View>
            {guests.every((guest) => statusOf(guest) === 'notInvited') && (
              <Text variant="caption" className="-mt-3 pb-3">
                {t('guests.selectHint')}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            picture={SearchX}
            title={t('guests.noMatch.title')}
            message={t('guests.noMatch.message')}
          >
            <Button
              look="secondary"
              label={t('guests.noMatch.action')}
              onPress={() => changeFilter(NO_FILTER)}
            />
          </EmptyState>
        }
      />
      {selected.length > 0 && (
        <StickyBar className="flex-row items-center justify-between py-2">
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            {t('guests.selected', { count: selected.length })}
          </Text>
          <Button
            icon={Send}
            label={t('invitations.send')}
            onPress={() => attempt(inviteSelected(selected, wedding.date))}
            className="min-h-11 shrink"
          />
        </StickyBar>
      )}
    </>
  );
}
