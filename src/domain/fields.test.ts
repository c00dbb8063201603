import { email, optional, phone, requiredText } from './fields';

test.each([
  ['555-0142', '+18765550142'],
  ['(658) 555 0142', '+16585550142'],
  ['1.876.555.0142', '+18765550142'],
  ['\u202a+1 (876) 555‑0142\u202c', '+18765550142'],
  ['+44 (0)20 7946 0321', '+442079460321'],
  ['011 44 20 7946 0321', '+442079460321'],
])('stores the number %j as %s', (typed, stored) => expect(phone.parse(typed)).toBe(stored));

test.each(['555', '020 7946 0321', '+1 876 555', 'call me'])('refuses the number %j', (typed) => {
  expect(phone.safeParse(typed).error.issues[0].message).toBe('phone_invalid');
});

test('an email address is trimmed and lower-cased, and is only ever one address', () => {
  expect(optional(email).parse(' Pearl@Example.com ')).toBe('pearl@example.com');
  expect(optional(email).parse('  ')).toBeNull();
  expect(email.safeParse('a@example.com,b@example.com').success).toBe(false);
});

test('text loses only what the database cannot hold', () => {
  expect(requiredText(20, 'blank').parse('Re\0née \ud83d💍')).toBe('Renée 💍');
});
