import { readFile } from 'node:fs/promises';
import { drawSubject } from '../../art';
import type { Demo } from '../accounts';
import { uploadPictures } from '../pictures';

/** Newest first: file, title, topic, then the subjects of the cover and of the body's `PICTURE`. */
const POSTS = [
  ['licence', 'Your marriage licence, step by step', 'paperwork', 'minister', 'planner'],
  ['rain', 'A rain plan you can forget about', 'planning', 'venue', 'decor'],
  ['black-cake', 'Black cake starts months ahead', 'traditions', 'cake', 'favours'],
  ['budget', 'A budget that lasts to the last dance', 'budget', 'planner', 'florist'],
  ['abroad', 'When half your guests live abroad', 'guests', 'honeymoon', 'other'],
  ['mc', 'Choosing an MC who keeps time', 'planning', 'music', 'decor'],
  ['feast', "From mannish water to Tun T'anks Sunday", 'traditions', 'catering', 'cake'],
  ['flowers', 'Island flowers that love the heat', 'trends', 'florist', 'decor'],
] as const;

export async function seed({ staff, sql }: Demo): Promise<void> {
  const posts = await Promise.all(
    POSTS.map(async ([file, title, topic, ...subjects], index) => {
      const drawings = subjects.map((subject) => drawSubject(subject, index));
      const [cover_url = null, picture = ''] = await uploadPictures(staff, 'catalogue', drawings);
      const body = await readFile(`dev/seed/posts/${file}.md`, 'utf8');
      return {
        title,
        topic,
        cover_url,
        body: body.replace('PICTURE', picture),
        published: true,
        published_at: new Date(Date.now() - (2 + index * 6) * 86_400_000),
      };
    }),
  );
  await sql`insert into posts ${sql(posts)}`;
}
