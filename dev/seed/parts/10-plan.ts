import { jamaicaDayOf, shiftDay } from '@/domain/dates';
import { fold } from '@/domain/text';
import { startWedding, type Demo } from '../accounts';

/** Name, side, allowance, and how far their invitation has got: a number is the party coming. */
const GUESTS = [
  ['Aunt Pearl', 'partnerA', 2, 2, 'No shellfish'],
  ['Devon Campbell', 'partnerB', 2, 'notInvited', null],
  ['Grandma Joyce', 'partnerA', 1, 1, 'Low salt'],
  ['Kemar Reid', 'partnerB', 4, 'notInvited', null],
  ['Marcia Campbell', 'partnerB', 2, 'invited', null],
  ['Miss Ivy', 'shared', 1, 'invited', null],
  ['Nia Clarke', 'shared', 2, 'invited', null],
  ['Omar Grant', 'partnerB', 2, 0, null],
  ['Pastor Williams', 'shared', 2, 2, null],
  ["Renée O'Connor", 'partnerA', 2, 2, 'Ital'],
  ['Shanice Lee', 'shared', 3, 3, null],
  ['The Browns', 'partnerA', 5, 4, 'One nut allergy'],
  ['Uncle Bunny', 'partnerB', 2, 1, null],
] as const;

/** A couple a hundred days from their wedding. */
export async function seed({ couple, sql }: Demo): Promise<void> {
  const today = jamaicaDayOf(Date.now());
  await startWedding(couple, { date: shiftDay(today, 100), started_on: shiftDay(today, -120) });
  const { data: wedding } = await couple.api
    .from('weddings')
    .update({
      venue_text: 'Seagrape Lawn',
      time: '15:00',
      guest_note: 'Garden formal. Bring shoes for dancing on grass.',
    })
    .eq('owner_id', couple.id)
    .select()
    .single()
    .throwOnError();
  await sql`update tasks set done = true where wedding_id = ${wedding.id} and days_before > 100 and link is distinct from 'photographer'`;

  const guests = GUESTS.map(([name, side, allowance, reply, dietary]) => ({
    wedding_id: wedding.id,
    name,
    email: `${fold(name).replaceAll(' ', '.')}@example.com`,
    side,
    allowance,
    dietary,
    invited_at: reply === 'notInvited' ? null : shiftDay(today, -5),
    ...(typeof reply === 'number'
      ? { attending: reply > 0, party_count: reply, responded_at: shiftDay(today, -2) }
      : { attending: null, party_count: 0, responded_at: null }),
  }));
  await sql`insert into guests ${sql(guests)}`;
}
