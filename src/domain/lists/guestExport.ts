import { statusOf, type GuestSide, type GuestStatus } from '../guests';
import { formatPhone } from '../phone';
import { writeTable } from './csv';
import type { ListedGuest } from './guestList';

const EXPORTED = [
  'name',
  'email',
  'phone',
  'side',
  'allowance',
  'reply',
  'party',
  'dietary',
] as const;

interface Words {
  heading: (field: (typeof EXPORTED)[number]) => string;
  side: (side: GuestSide) => string;
  status: (status: GuestStatus) => string;
}

export function guestsAsCsv(
  guests: (ListedGuest & Parameters<typeof statusOf>[0])[],
  words: Words,
): string {
  const { compare } = new Intl.Collator('en');
  const rows = [...guests]
    .sort((first, second) => compare(first.name, second.name))
    .map((guest) => {
      const cells = {
        ...guest,
        phone: formatPhone(guest.phone ?? ''),
        side: words.side(guest.side),
        reply: words.status(statusOf(guest)),
        party: guest.attending === null ? null : guest.party_count,
      };
      return EXPORTED.map((field) => cells[field]);
    });
  return writeTable([EXPORTED.map(words.heading), ...rows]);
}
