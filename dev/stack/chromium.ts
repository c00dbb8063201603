import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Undefined means Playwright's own. */
export function chromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => [join(folder, 'chromium'), join(folder, 'chromium-browser')])
    .find(existsSync);
}
