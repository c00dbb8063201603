import type { GuestSide } from '@/domain/guests';
import { t } from '@/i18n';
import type { Wedding } from '@/types/plan';

export function sideLabel(side: GuestSide, { partner_names }: Wedding): string {
  if (side === 'shared') return t('guests.shared');
  const [firstName] = partner_names[side === 'partnerA' ? 0 : 1]?.split(' ') ?? [];
  return t('guests.sideOf', { name: firstName ?? '' });
}
