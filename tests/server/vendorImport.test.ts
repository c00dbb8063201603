import { randomUUID } from 'node:crypto';
import { newStaff, newUser, sql } from '../support/backend';
import { addVendor } from '../support/catalogue';

const importAs = ({ api }, listed, publish = false) =>
  api.rpc('import_vendors', { listed, publish });

test('a repeat updates the columns that it has, and leaves the rest', async () => {
  const vendor = await addVendor({ phone: '+18765550142', email: 'lawn@example.com' });
  const changes = { price_min_jmd: 300_000, email: null };
  const { data: added } = await importAs(await newStaff(), [
    { name: vendor.name.toUpperCase(), parish: vendor.parish, ...changes },
  ]).throwOnError();
  expect(added).toBe(0);
  expect([...(await sql`select * from vendors where name ilike ${vendor.name}`)]).toEqual([
    { ...vendor, ...changes },
  ]);
});

test('two imports at once add each vendor once', async () => {
  const staff = await newStaff();
  const name = `One Drop ${randomUUID()}`;
  const listed = ['Hanover', 'Portland'].map((parish) => ({ name, parish, category: 'music' }));
  const answers = await Promise.all([importAs(staff, listed), importAs(staff, listed)]);
  expect(answers.map(({ data }) => data).sort()).toEqual([0, 2]);
  const { data: known } = await staff.api.rpc('known_vendors');
  expect(known.filter((vendor) => vendor.name === name)).toHaveLength(2);
});

test('only staff import', async () => {
  const user = await newUser();
  const answers = [await importAs(user, []), await user.api.rpc('known_vendors')];
  expect(answers.map(({ error }) => error.message)).toEqual(['not_allowed', 'not_allowed']);
});
