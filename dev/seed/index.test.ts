import { seedDemo } from '.';

test("the demo refuses a database that isn't local", async () => {
  await expect(
    seedDemo({ dbUrl: 'postgresql://postgres@db.hosted.invalid/postgres' }),
  ).rejects.toThrow('only into a local database');
});
