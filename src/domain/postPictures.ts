const PICTURE = /!\[[^[\]\n]*\]\(([\w/-]+\.\w+)\)\n{0,2}/g;

/** The Storage paths of the pictures in a post's Markdown. */
export function picturesIn(body: string): string[] {
  return [...new Set(Array.from(body.matchAll(PICTURE), ([, path = '']) => path))];
}

export function withoutPictures(body: string, paths: string[]): string {
  return body.replace(PICTURE, (picture, path: string) => (paths.includes(path) ? '' : picture));
}

/** Gives each picture a paragraph of its own, after the line that the cursor is on. */
export function withPictures(body: string, paths: string[], cursor = body.length): string {
  if (paths.length === 0) return body;
  const lineEnd = `${body}\n`.indexOf('\n', Math.min(cursor, body.length));
  const before = body.slice(0, lineEnd).trimEnd();
  const pictures = paths.map((path) => `![](${path})\n\n`).join('');
  return `${before && `${before}\n\n`}${pictures}${body.slice(lineEnd).replace(/^\n+/, '')}`;
}
