import fc from 'fast-check';
import { jamaicaDayOf } from '@/domain/dates';
import { sql } from '../support/backend';

test("the database and the app agree on Jamaica's date around 7 pm and midnight", async () => {
  const nearly = fc.integer({ min: -60_000, max: 60_000 });
  await fc.assert(
    fc.asyncProperty(fc.nat(3650), fc.constantFrom(0, 5), nearly, async (day, utcHour, ms) => {
      const moment = new Date(Date.UTC(2026, 0, day, utcHour) + ms);
      const [{ date }] = await sql`select private.jamaica_date(${moment})::text as date`;
      expect(date).toBe(jamaicaDayOf(moment));
    }),
  );
});
