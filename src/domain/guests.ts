import { z } from 'zod';
import { email, optional, optionalText, phone, requiredText } from './fields';
import { MAX_ALLOWANCE, MAX_DIETARY_LENGTH } from './invitation';

export const MAX_GUESTS = 2000;
export const GUEST_SIDES = ['partnerA', 'partnerB', 'shared'] as const;
export const GUEST_STATUSES = ['notInvited', 'invited', 'attending', 'declined'] as const;

export type GuestSide = (typeof GUEST_SIDES)[number];
export type GuestStatus = (typeof GUEST_STATUSES)[number];

export const guestForm = z.object({
  name: requiredText(120, 'name_required'),
  email: optional(email),
  phone: optional(phone),
  side: z.enum(GUEST_SIDES),
  allowance: z.int().min(1).max(MAX_ALLOWANCE),
});

export const answerForm = z
  .object({
    answer: z.enum(['attending', 'declined', 'none']),
    partyCount: z.int().min(1),
    dietary: optionalText(MAX_DIETARY_LENGTH),
  })
  .transform(({ answer, partyCount, dietary }) => ({
    attending: answer === 'none' ? null : answer === 'attending',
    party_count: answer === 'attending' ? partyCount : 0,
    dietary,
  }));

interface Invitee {
  attending: boolean | null;
  party_count: number;
  invited_at: string | null;
  shared_ms: number;
}

export function statusOf({ attending, invited_at, shared_ms }: Invitee): GuestStatus {
  if (attending !== null) return attending ? 'attending' : 'declined';
  return invited_at || shared_ms ? 'invited' : 'notInvited';
}

/** Invitations by status, and the `people` coming, since one invitation can bring several. */
export type GuestCounts = Record<GuestStatus | 'people' | 'total', number>;

export function countGuests(guests: Invitee[]): GuestCounts {
  const counts = {
    notInvited: 0,
    invited: 0,
    attending: 0,
    declined: 0,
    people: 0,
    total: guests.length,
  };
  for (const guest of guests) {
    counts[statusOf(guest)] += 1;
    counts.people += guest.party_count;
  }
  return counts;
}
