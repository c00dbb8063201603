import { newUser, visitor } from '../../support/backend';
import { addDevice, pushesTo } from '../../support/pushes';
import { coupleWithPhone, tell, tokensOf } from './support';

const revoke = ({ token, secret }) =>
  visitor().rpc('revoke_push_token', { token, secret }).throwOnError();

test('both phones are told, until one revokes its token with nobody signed in', async () => {
  const { couple, phone } = await coupleWithPhone();
  const other = await addDevice(couple, { platform: 'ios' });
  await tell(couple);
  expect(await pushesTo(phone.token)).toHaveLength(1);

  await revoke(phone);
  await tell(couple);
  expect(await pushesTo(other.token)).toHaveLength(2);
  expect(await pushesTo(phone.token)).toHaveLength(1);
});

test("the next account on a phone takes its token, and the last one's secret no longer revokes it", async () => {
  const { couple, phone, token } = await coupleWithPhone();
  const next = await newUser();
  await addDevice(next, { token });
  await revoke(phone);
  await tell(couple);
  await tell(next);
  expect(await pushesTo(token)).toMatchObject([{ data: { userId: next.id } }]);
});

test('a token that several accounts register at once ends with one owner', async () => {
  const users = await Promise.all(Array.from({ length: 4 }, newUser));
  const { token } = await addDevice(users[0]);
  await Promise.all(users.map((user) => addDevice(user, { token })));
  expect((await Promise.all(users.map(tokensOf))).flat()).toEqual([token]);
});

test("a phone's new token replaces its old one, and an account keeps its ten latest phones", async () => {
  const { couple, phone } = await coupleWithPhone();
  const renewed = await addDevice(couple, { secret: phone.secret });
  expect(await tokensOf(couple)).toEqual([renewed.token]);

  const later = await Promise.all(Array.from({ length: 10 }, () => addDevice(couple)));
  expect((await tokensOf(couple)).sort()).toEqual(later.map(({ token }) => token).sort());
});

test('a malformed registration is refused', async () => {
  const user = await newUser();
  for (const details of [
    { token: 'abc' },
    { secret: 'short' },
    { platform: 'web' },
    { project: null },
  ])
    await expect(addDevice(user, details)).rejects.toThrow('invalid_input');
});
