import { randomUUID } from 'node:crypto';
import { PUSH_KINDS } from '@/domain/push';
import { Constants } from '@/types/database';
import { newUser, sql } from '../../support/backend';
import { pushesTo } from '../../support/pushes';
import { coupleWithPhone, inboxOf, queue, tell } from './support';

const markRead = ({ api }, which) => api.rpc('mark_notifications_read', which).throwOnError();

async function revisionOf({ api }) {
  return (await api.from('revisions').select().eq('topic', 'inbox').single()).data.revision;
}

test('every kind in the database has its rules', () => {
  expect(Object.keys(PUSH_KINDS).sort()).toEqual(
    [...Constants.public.Enums.notification_kind].sort(),
  );
});

test('one entry, a thread or all that was seen is marked read, and other devices hear of it', async () => {
  const user = await newUser();
  const target = randomUUID();
  for (const details of [{}, { target }, { target }, {}, {}]) await queue(user, details);
  const inbox = await inboxOf(user);

  for (const [which, unread] of [
    [{ event: inbox[0].id }, inbox.slice(1)],
    [{ target }, inbox.slice(3)],
    [{ up_to: inbox[3].position }, inbox.slice(4)],
  ]) {
    const before = await revisionOf(user);
    await markRead(user, which);
    await markRead(user, which);
    expect((await inboxOf(user)).filter(({ read_at }) => !read_at)).toEqual(unread);
    expect(await revisionOf(user)).toBe(before + 1);
  }
});

test('telling, reading and withdrawing at once never deadlock', async () => {
  const users = await Promise.all([newUser(), newUser()]);
  const ids = users.map(({ id }) => id);
  const [kept, withdrawn] = [randomUUID(), randomUUID()];
  await Promise.all(
    Array.from({ length: 20 }, (_, round) => [
      sql`select private.notify(${ids}::uuid[], 'chat', ${kept}, 'A', 'B')`,
      sql`select private.notify(${[...ids].reverse()}::uuid[], 'chat', ${withdrawn}, 'A', 'B')`,
      sql`select private.withdraw_notifications(${withdrawn})`,
      markRead(users[round % 2]),
    ]).flat(),
  );
  expect((await inboxOf(users[0])).filter(({ target_id }) => target_id === kept)).toHaveLength(20);
});

test('a thread keeps one tray entry, and the badge leaves out what was read', async () => {
  const { couple, token } = await coupleWithPhone({ platform: 'ios' });
  const [read, other] = [randomUUID(), randomUUID()];
  const pushFor = async (target) => {
    await tell(couple, { target });
    return (await pushesTo(token)).at(-1);
  };
  expect(await pushFor(read)).toMatchObject({
    tag: `chat:${read}`,
    badge: 1,
    categoryId: 'message',
  });
  expect(await pushFor(read)).toMatchObject({ tag: `chat:${read}`, badge: 2 });
  expect(await pushFor(other)).toMatchObject({ tag: `chat:${other}`, badge: 3 });
  await markRead(couple, { target: read });
  expect(await pushFor(other)).toMatchObject({ badge: 2 });
});

test.each(['💍', '🇯🇲', '👰🏾‍♀️', '"', '\u0001'])(
  '4,000 characters of %j arrive shortened, and cut between characters',
  async (character) => {
    const { couple, token } = await coupleWithPhone();
    await tell(couple, { body: character.repeat(4000 / [...character].length) });
    const [push] = await pushesTo(token);
    expect(push.body).toMatch(new RegExp(`^(?:${character}){50,}…$`, 'u'));
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
  },
);
