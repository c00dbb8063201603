// `npm run -s read-list -- guests|vendors FILE` prints what the app's import would make of a file.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { decodeList, requireSize } from '@/domain/lists/csv';
import { guestList } from '@/domain/lists/guestList';
import type { ListKind } from '@/domain/lists/kind';
import { layOut } from '@/domain/lists/layout';
import { readRows } from '@/domain/lists/reader';
import { vendorList } from '@/domain/lists/vendorList';
import { Problem } from '@/domain/problem';
import { describeError } from '@/i18n';

function print<Row>(kind: ListKind<Row>, file: string, shown: (row: Row) => object): void {
  const path = resolve(process.env.INIT_CWD ?? '', file);
  requireSize(statSync(path).size, kind.maxMegabytes);
  const reading = readRows(kind, layOut(kind, decodeList(readFileSync(path))));
  const rows = reading.rows.map(({ row }) => shown(row));
  const problems = reading.problems.map(({ line, code }) => ({
    line,
    message: describeError(code),
  }));
  for (const { line, cells } of reading.skipped) console.error(`Skipped row ${line}:`, ...cells);
  console.log(JSON.stringify({ rows, problems }, null, 2));
}

try {
  const [kind, file] = process.argv.slice(2);
  if (file && kind === 'guests') print(guestList(), file, (guest) => guest);
  else if (file && kind === 'vendors')
    print(vendorList(), file, ({ price_min_jmd = null, price_max_jmd = null, ...rest }) => ({
      ...rest,
      priceMinJMD: price_min_jmd,
      priceMaxJMD: price_max_jmd,
    }));
  else throw new Error('Usage: npm run -s read-list -- guests|vendors FILE');
} catch (error) {
  console.error(error instanceof Problem ? describeError(error) : (error as Error).message);
  process.exitCode = 1;
}
