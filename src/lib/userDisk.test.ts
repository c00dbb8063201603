import { z } from 'zod';
import { MemoryStorage } from '../../bench/sync/storage';
import { UserDisk } from './userDisk';

test.each([
  ['[{"id":"a","more":1}]', [{ id: 'a', more: 1 }]],
  [undefined, undefined],
  ['[{"id":"', undefined],
  ['null', undefined],
  ['[null]', undefined],
])('what is stored as %j is read as %j', async (stored, read) => {
  const disk = new UserDisk(new MemoryStorage(), 'tanya');
  await disk.setItem('list', stored);
  expect(await disk.getJson('list', z.array(z.object({ id: z.string() })))).toEqual(read);
});
