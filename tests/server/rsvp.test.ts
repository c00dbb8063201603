import { addGuest, daysFromNow, invoke, newCouple, sql } from '../support/backend';

const reply = ({ link }, answer) => invoke('rsvp-submit', { ...link, ...answer });

test('a party is from 1 to the allowance, and 0 when declining', async () => {
  const guest = await addGuest(await newCouple());
  for (const partyCount of [0, 3]) {
    expect(await reply(guest, { attending: true, partyCount })).toEqual({
      status: 422,
      body: { error: 'party_over_allowance' },
    });
  }
  expect(
    (await reply(guest, { attending: true, partyCount: 2, dietary: ' Ital ' })).body,
  ).toMatchObject({ attending: true, partyCount: 2, dietary: 'Ital' });
  expect((await reply(guest, { attending: false, partyCount: 2 })).body).toMatchObject({
    attending: false,
    partyCount: 0,
  });
});

test.each([
  [null, 200],
  [7, 200],
  [6, 422],
  [-1, 422],
])('with the wedding %s days away, a reply gets %i', async (days, status) => {
  const guest = await addGuest(await newCouple({ date: days && daysFromNow(days) }));
  expect((await reply(guest, { attending: false })).status).toBe(status);
  expect((await invoke('rsvp-get', guest.link)).body.open).toBe(status === 200);
});

test("the cutoff's day turns at midnight in Jamaica, not at 7 pm", async () => {
  const [days] =
    await sql`select private.jamaica_date('2027-04-11 04:59Z')::text as before, private.jamaica_date('2027-04-11 05:00Z')::text as after`;
  expect(days).toEqual({ before: '2027-04-10', after: '2027-04-11' });
});

test("a link shows one guest, works only with its own wedding's token, and ends with the guest", async () => {
  const [couple, other] = [await newCouple(), await newCouple()];
  const guest = await addGuest(couple);
  await addGuest(couple, { name: 'Uncle Bunny' });
  const shown = JSON.stringify(await invoke('rsvp-get', guest.link));
  expect(shown).toContain('Aunt Pearl');
  expect(shown).not.toMatch(/Bunny|@example|1500000/);

  const notFound = { status: 404, body: { error: 'invitation_not_found' } };
  expect(await invoke('rsvp-get', { ...guest.link, token: other.wedding.rsvp_token })).toEqual(
    notFound,
  );
  await couple.api.from('guests').delete().eq('id', guest.id);
  expect(await reply(guest, { attending: false })).toEqual(notFound);
});
