import { button, choose, expect, field } from './app';

export const itemRow = (page, label) => button(page, new RegExp(`^${label}.*J\\$`));
export const total = (page, name) => page.getByRole('group', { name, exact: true });

/** Leaves the new item expanded. */
export async function addItem(page, label, category, planned) {
  await button(page, 'Add a budget item').first().click();
  await field(page, 'Item').fill(label);
  await choose(page, 'Category', category);
  await field(page, 'Planned amount').fill(planned);
  await button(page, 'Save').click();
  await itemRow(page, label).click();
}

export async function recordPayment(page, amount, note = '') {
  await button(page, 'Record a payment').click();
  await field(page, 'Amount').fill(amount);
  await field(page, 'Note').fill(note);
  await button(page, 'Save').click();
  await expect(field(page, 'Amount')).toBeHidden();
}
