import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { engineDayOf, type Day } from './dates';

/** Turns moments into one time zone's dates and times, and back. */
export interface Clock {
  dayAt: (momentMs: number) => Day;
  /** As `15:00`. */
  timeAt: (momentMs: number) => string;
  momentOf: (day: Day, time: string) => number;
}

/** In the zone that `Date` uses. */
export const ENGINE_CLOCK: Clock = {
  dayAt: engineDayOf,
  timeAt: (momentMs) => format(momentMs, 'HH:mm'),
  momentOf: (day, time) => parseISO(`${day}T${time}`).getTime(),
};

export function clockIn(timeZone: string): Clock {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });

  /** What the zone's clocks show at a moment, as though that were UTC. */
  function faceAt(momentMs: number): number {
    const numbers = formatter.format(momentMs).match(/\d+/g)?.map(Number) ?? [];
    const [month = 1, day, year = 0, hour = 0, minute] = numbers;
    // Some engines call midnight 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute);
  }

  return {
    dayAt: (momentMs) => new Date(faceAt(momentMs)).toISOString().slice(0, 10),
    timeAt: (momentMs) => new Date(faceAt(momentMs)).toISOString().slice(11, 16),
    momentOf: (day, time) => {
      const face = Date.parse(`${day}T${time}:00Z`);
      const corrected = (guess: number): number => guess + face - faceAt(guess);
      // The clocks may change between the first guess and the answer.
      return corrected(corrected(face));
    },
  };
}
