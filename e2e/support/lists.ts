import { button, field } from './app';

export async function pasteList(page, ...lines) {
  await field(page, 'Or paste your list').fill(lines.join('\n'));
  await button(page, 'Preview').click();
}

export async function chooseListFile(page, contents) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV file').click();
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

export const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
