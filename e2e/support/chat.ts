import { button, field } from './app';

export async function write(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

export async function chooseOption(page, name) {
  await button(page, 'Conversation options').click();
  await button(page, name).click();
}
