// The other tests mean little unless the stand-in holds to Expo's limits. This copy of it is not the shared one.
import { expoPush } from '../../../dev/outside/expoPush';

async function post(path, payload) {
  const response = await expoPush.routes.request(`/push/${path}`, {
    method: 'POST',
    body: JSON.stringify(payload),
  });
  const { data, errors } = await response.json();
  return errors?.[0].code ?? data;
}

const send = (count, body = 'Hello') =>
  post('send', Array(count).fill({ to: 'ExponentPushToken[a]', body }));

test("the stand-in refuses what is past Expo's limits", async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  expect(await send(101)).toBe('PUSH_TOO_MANY_NOTIFICATIONS');
  expect(await post('getReceipts', { ids: Array(1001).fill('a') })).toBe('PUSH_TOO_MANY_RECEIPTS');
  for (let sent = 0; sent < 600; sent += 100) expect(await send(100)).toHaveLength(100);
  expect(await send(1)).toBe('TOO_MANY_REQUESTS');

  now.mockRestore();
  const [{ id }] = await send(1, '💍'.repeat(1024));
  expect((await post('getReceipts', { ids: [id] }))[id].details.error).toBe('MessageTooBig');
});
