import { sql } from '../../tests/support/backend';
import { button, openAs } from './app';

export const bell = (page, unread) =>
  button(page, unread ? `Notifications, ${unread} unread` : 'Notifications');
export const banner = (page) => page.getByRole('alert', { name: 'New notification' });

/** Resolves once the app has seen its inbox, so that whatever comes next is news. */
export function openListening(page, account, path) {
  return Promise.all([
    page.waitForResponse(/\/rest\/v1\/notifications/),
    openAs(page, account, path),
  ]);
}

export const addEntries = ({ id }, kind, titles) =>
  sql`select private.notify(array[${id}::uuid], ${kind}, gen_random_uuid(), title, '')
    from unnest(${titles}::text[]) title`;

/** By the browser's clock. */
export async function makeDueToday(page, { wedding }) {
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const [task] = await sql`update tasks set due_date = ${today}, days_before = null
    where wedding_id = ${wedding.id} and title = 'Book your marriage officer' returning id`;
  return task;
}
