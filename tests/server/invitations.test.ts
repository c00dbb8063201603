import { randomUUID } from 'node:crypto';
import { addGuest, daysFromNow, invoke, mailTo, newCouple, outside, sql } from '../support/backend';

async function send(couple, guests, sendId = randomUUID()) {
  const { status, body } = await invoke(
    'send-invitations',
    { sendId, guestIds: guests.map(({ id }) => id) },
    couple,
  );
  return status === 200
    ? guests.map(({ id }) => body.find(({ guest_id }) => guest_id === id)?.outcome)
    : body.error;
}

const stored = async ({ id }) =>
  (await sql`select status, needs_retry from guests where id = ${id}`)[0];

test('reports each guest as sent, skipped or to retry, and a retry clears the flag', async () => {
  const couple = await newCouple();
  const guests = [
    await addGuest(couple),
    await addGuest(couple, { email: null }),
    await addGuest(couple),
  ];
  await outside(`/mail/refused/${guests[2].email}`, 'PUT');
  expect(await send(couple, guests)).toEqual(['sent', 'skipped', 'retry']);
  expect(await Promise.all(guests.map(stored))).toEqual([
    { status: 'invited', needs_retry: false },
    { status: 'notInvited', needs_retry: false },
    { status: 'notInvited', needs_retry: true },
  ]);

  await outside(`/mail/refused/${guests[2].email}`, 'DELETE');
  expect(await send(couple, [guests[2]])).toEqual(['sent']);
  expect(await stored(guests[2])).toEqual({ status: 'invited', needs_retry: false });
});

test('repeating a send, even at the same moment, mails nobody twice', async () => {
  const couple = await newCouple();
  const first = await addGuest(couple);
  const guests = [first, await addGuest(couple, { name: 'Uncle Bunny', email: first.email })];
  const sendId = randomUUID();
  await Promise.all([send(couple, guests, sendId), send(couple, guests, sendId)]);
  expect(await send(couple, guests, sendId)).toEqual(['sent', 'sent']);

  const mails = await mailTo(first.email);
  expect(guests.map(({ path }) => mails.filter(({ text }) => text.includes(path)).length)).toEqual([
    1, 1,
  ]);
});

test("sending again keeps the guest's answer and link, and replies go to the couple", async () => {
  const couple = await newCouple();
  const guest = await addGuest(couple, { attending: true, party_count: 2 });
  await send(couple, [guest]);
  expect((await stored(guest)).status).toBe('attending');
  expect(await mailTo(guest.email)).toMatchObject([
    { replyTo: couple.email, html: expect.stringContaining(guest.path) },
  ]);
});

test("users' text stays text in a mail's page and headers", async () => {
  const couple = await newCouple({ names: ['<b>Tanya</b>', 'Andre\r\nBcc: spy@example.com'] });
  const guest = await addGuest(couple, { name: '"Pearl" <spy@example.com>, <img src=x>' });
  await send(couple, [guest]);
  const [mail] = await mailTo(guest.email);
  expect(mail.to).toEqual([guest.email]);
  expect(mail.html).toContain('&lt;b&gt;Tanya');
  expect(mail.html).not.toContain('<img');
});

test("refuses a visitor and more than 200 guests, and ignores another couple's", async () => {
  const [couple, other] = [await newCouple(), await newCouple()];
  const guest = await addGuest(couple);
  expect(await send(undefined, [guest])).toBe('signed_out');
  expect(await send(couple, Array(201).fill(guest))).toBe('invalid_input');
  expect(await send(other, [guest])).toEqual([undefined]);
  expect(await mailTo(guest.email)).toEqual([]);
});

test('a wedding sends 1,000 mails a day', async () => {
  const couple = await newCouple();
  const guest = await addGuest(couple);
  await sql`insert into private.invitation_mails (wedding_id, send_id, guest_id, outcome)
    select ${couple.wedding.id}, gen_random_uuid(), gen_random_uuid(), 'sent' from generate_series(1, 999)`;
  expect(await send(couple, [guest])).toEqual(['sent']);
  expect(await send(couple, [guest])).toBe('daily_mail_limit');
});

test('"retry" ends when the guest answers, or has no address left to try', async () => {
  const couple = await newCouple();
  const failed = () => addGuest(couple, { needs_retry: true });
  const guests = [await failed(), await failed(), await failed()];
  const edit = ({ id }, columns) =>
    couple.api.from('guests').update(columns).eq('id', id).throwOnError();
  await invoke('rsvp-submit', { ...guests[0].link, attending: true, partyCount: 1 });
  await edit(guests[1], { email: null });
  await edit(guests[2], { email: 'mended@example.com' });
  expect((await Promise.all(guests.map(stored))).map((guest) => guest.needs_retry)).toEqual([
    false,
    false,
    true,
  ]);
});

test('a second mail says that it replaces the first', async () => {
  const couple = await newCouple();
  const guest = await addGuest(couple);
  await send(couple, [guest]);
  await send(couple, [guest]);
  const replaces = 'This replaces your earlier invitation';
  expect(await mailTo(guest.email)).toMatchObject([
    {
      subject: "You're invited to the wedding of Tanya & Andre",
      text: expect.not.stringContaining(replaces),
    },
    {
      subject: 'Your latest invitation to the wedding of Tanya & Andre',
      text: expect.stringContaining(replaces),
      html: expect.stringContaining(replaces),
    },
  ]);
});

test.each([7, 6])(
  '%i days before, a mail asks for a reply only if its page takes one',
  async (days) => {
    const couple = await newCouple({ date: daysFromNow(days) });
    const guest = await addGuest(couple);
    await send(couple, [guest]);
    const [{ text }] = await mailTo(guest.email);
    const { body } = await invoke('rsvp-get', guest.link);
    expect([text.includes('Please reply'), body.open]).toEqual([days === 7, days === 7]);
  },
);
