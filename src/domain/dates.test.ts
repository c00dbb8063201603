import fc from 'fast-check';
import { daysBetween, isDay, jamaicaDayOf, shiftDay } from './dates';

const days = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test("Jamaica's date holds through 7 pm, when UTC's turns, and turns at its own midnight", () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -3_600_000, max: 3_600_000 }), (day, offsetMs) => {
      expect(jamaicaDayOf(Date.parse(`${day}T19:00:00-05:00`) + offsetMs)).toBe(day);
      const midnight = Date.parse(`${day}T00:00:00-05:00`);
      expect(jamaicaDayOf(midnight + offsetMs)).toBe(offsetMs < 0 ? shiftDay(day, -1) : day);
    }),
  );
});

test('it agrees with the time zone database at any moment', () => {
  const inJamaica = new Intl.DateTimeFormat('sv', { timeZone: 'America/Jamaica' });
  fc.assert(
    fc.property(days, fc.nat(86_400_000), (day, ms) => {
      const moment = Date.parse(day) + ms;
      expect(jamaicaDayOf(moment)).toBe(inJamaica.format(moment));
    }),
  );
});

test('counting days undoes shifting by them', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -1000, max: 1000 }), (day, shift) => {
      const shifted = shiftDay(day, shift);
      return isDay(shifted) && daysBetween(day, shifted) === shift;
    }),
  );
});
