import { registerDevice } from '../../dev/seed/devices';
import { callAsSchedule } from '../../dev/stack/schedule';
import { API_URL, eventually, invoke, outside, sql } from './backend';

export { newToken } from '../../dev/seed/devices';

/**
 * Any run sends everyone's pushes, but never two projects' in one request. So each account's
 * phones get a project of their own, and a request that one test spoils holds no other's push.
 */
export const addDevice = (account, details = {}) =>
  registerDevice(account, { project: account.id, ...details });

/** What the app does once a message is stored. */
export const sendPushes = (account) => invoke('push-send', {}, account);
export const runSchedule = () => callAsSchedule(API_URL, 'push-send');

const standIn = (token, ...request) =>
  outside(`/push/tokens/${encodeURIComponent(token)}`, ...request);

/** See `Steering` in dev/outside/expoPush.ts. */
export const steer = (token, how) => standIn(token, 'PUT', how);

/** A token's deliveries, once none is in any of the `passing` states, whichever run took them. */
export const deliveriesTo = (token, passing = ['queued', 'sending']) =>
  eventually(
    async () => [
      ...(await sql`select state, reason, attempts from private.push_deliveries where token = ${token} order by id`),
    ],
    (deliveries) => !deliveries.some(({ state }) => passing.includes(state)),
  );

/** The messages that Expo accepted for a token, once it has none waiting. */
export async function pushesTo(token) {
  await deliveriesTo(token);
  return (await standIn(token)).messages;
}

/** The tokens in each request that named this one, once it has none waiting. */
export async function requestsWith(token) {
  await deliveriesTo(token);
  return (await standIn(token)).requests;
}
