import { PASSWORD } from '../../tests/support/backend';
import { button, field } from './app';

export async function signIn(page, email, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
