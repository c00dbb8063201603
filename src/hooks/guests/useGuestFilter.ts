import { useMemo, useReducer } from 'react';
import { statusOf, type GuestSide, type GuestStatus } from '@/domain/guests';
import { fold } from '@/domain/text';
import type { Guest } from '@/types/plan';

export interface GuestFilter {
  search: string;
  status: GuestStatus | null;
  side: GuestSide | null;
}

export const NO_FILTER: GuestFilter = { search: '', status: null, side: null };

// Rows keep their identity until they change, so each is folded once.
const searchTexts = new WeakMap<Guest, string>();

function searchTextOf(guest: Guest): string {
  const text = searchTexts.get(guest) ?? fold([guest.name, guest.email, guest.phone].join('\n'));
  searchTexts.set(guest, text);
  return text;
}

/** The guests that pass the filter, by name. */
export function useGuestFilter(guests: Guest[]): {
  shown: Guest[];
  filter: GuestFilter;
  changeFilter: (part: Partial<GuestFilter>) => void;
} {
  const [filter, changeFilter] = useReducer(
    (whole: GuestFilter, part: Partial<GuestFilter>) => ({ ...whole, ...part }),
    NO_FILTER,
  );
  const byName = useMemo(
    () =>
      guests
        .map((guest) => ({ guest, text: searchTextOf(guest) }))
        .sort((first, second) => (first.text < second.text ? -1 : 1)),
    [guests],
  );
  const shown = useMemo(() => {
    // Brackets and dashes part words too, so a phone number is found as it is shown.
    const words = fold(filter.search).split(/[\s()-]+/);
    return byName
      .filter(
        ({ guest, text }) =>
          (!filter.status || statusOf(guest) === filter.status) &&
          (!filter.side || guest.side === filter.side) &&
          words.every((word) => text.includes(word)),
      )
      .map(({ guest }) => guest);
  }, [byName, filter]);
  return { shown, filter, changeFilter };
}
