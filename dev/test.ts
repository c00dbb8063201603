// `npm test` runs every part. `npm test -- unit,server guests` runs two, on files that match.
import { readFileSync } from 'node:fs';
import { stripVTControlCharacters } from 'node:util';
import playwright from '../playwright.config';
import { seedDemo } from './seed';
import { exportApp, serveWebApp } from './stack/bundles';
import { chromiumOnPath } from './stack/chromium';
import { schemaTypes, TYPES_FILE } from './stack/schemaTypes';
import { run, runScript } from './stack/script';
import { emptyStack, startTestStack, type Stack } from './stack/stack';

interface Tally {
  passed: number;
  failed: number;
}

let started: Promise<Stack> | undefined;
const stack = (): Promise<Stack> => (started ??= startTestStack());

function oneCheck({ ok }: { ok: boolean }): Tally {
  return { passed: Number(ok), failed: Number(!ok) };
}

function sum(tallies: Tally[]): Tally {
  const total = (column: keyof Tally): number =>
    tallies.reduce((count, tally) => count + tally[column], 0);
  return { passed: total('passed'), failed: total('failed') };
}

/** Reads the counts that Jest or Playwright closed with. */
function runnerTally({ ok, output }: { ok: boolean; output: string }): Tally {
  const count = (word: string): number =>
    Number(
      [
        ...stripVTControlCharacters(output).matchAll(
          new RegExp(`^(?:Tests:.*?)? +(\\d+) ${word}`, 'gm'),
        ),
      ].at(-1)?.[1] ?? 0,
    );
  return { passed: count('passed'), failed: Math.max(count('failed'), Number(!ok)) };
}

async function jest(projects: string[], args: string[]): Promise<Tally> {
  return runnerTally(await run('jest', [...args, '--selectProjects', ...projects]));
}

const PARTS: Record<string, (args: string[]) => Promise<Tally>> = {
  format: async () => oneCheck(await run('prettier', ['--check', '.'])),
  lint: async (paths) => oneCheck(await run('eslint', ['--max-warnings', '0', ...paths])),
  types: async () => {
    const app = await run('tsc', ['--noEmit']);
    const functions = await run(
      'deno',
      ['check', '--quiet', '--config', 'supabase/functions/deno.json', 'supabase/functions'],
      { DENO_TLS_CA_STORE: 'mozilla,system', DENO_NO_PACKAGE_JSON: '1' },
    );
    return oneCheck({ ok: app.ok && functions.ok });
  },
  unused: async () => oneCheck(await run('knip', ['--no-config-hints'])),
  unit: (args) => jest(['unit'], args),
  schema: async () => {
    const ok = (await schemaTypes(await stack())) === readFileSync(TYPES_FILE, 'utf8');
    if (!ok) console.error(`${TYPES_FILE} is out of date. Run \`npm run generate:types\`.`);
    return oneCheck({ ok });
  },
  database: async () => {
    const report = await (await stack()).testDatabase();
    console.log(report);
    return { passed: Number(/Tests=(\d+)/.exec(report)?.[1]), failed: 0 };
  },
  server: (args) => stack().then(() => jest(['server'], args)),
  native: (args) => stack().then(() => jest(['ios', 'android'], args)),
  browser: async (args) => {
    if (!chromiumOnPath()) await run('playwright', ['install', 'chromium']);
    // What earlier parts left behind would bury the demo.
    if (started) await emptyStack(await started);
    await Promise.all([seedDemo(await stack()), serveWebApp(await stack())]);
    const tallies: Tally[] = [];
    for (const { name } of playwright.projects ?? []) {
      const flags = [`--project=${name}`, '--pass-with-no-tests'];
      tallies.push(runnerTally(await run('playwright', ['test', ...flags, ...args])));
    }
    return sum(tallies);
  },
  bundles: async () => {
    console.log(`Exported to ${await exportApp(await stack(), ['ios', 'android'])}`);
    return oneCheck({ ok: true });
  },
};

/** These only read the source, and say little, so they run beside the other parts. */
const IN_THE_BACKGROUND = ['format', 'lint', 'types', 'unused'];

type Results = Record<string, Tally & { seconds: number }>;

async function runInTurn(names: string[], args: string[]): Promise<Results> {
  const results: Results = {};
  for (const name of names) {
    const part = PARTS[name];
    if (!part)
      throw new Error(`There is no part "${name}". Choose from: ${Object.keys(PARTS).join(', ')}.`);
    console.log(`\n── ${name}`);
    const start = Date.now();
    const tally = await part(args).catch((error: Error) => {
      console.error(error.message, error.cause ?? '');
      return oneCheck({ ok: false });
    });
    results[name] = { ...tally, seconds: Math.round((Date.now() - start) / 1000) };
  }
  return results;
}

runScript(async () => {
  const [chosen, ...args] = process.argv.slice(2);
  const names = chosen?.split(',') ?? Object.keys(PARTS);
  const [checks, tests] = await Promise.all([
    runInTurn(
      names.filter((name) => IN_THE_BACKGROUND.includes(name)),
      args,
    ),
    runInTurn(
      names.filter((name) => !IN_THE_BACKGROUND.includes(name)),
      args,
    ),
  ]);
  const results = { ...checks, ...tests };

  const { passed, failed } = sum(Object.values(results));
  console.table(results);
  console.log(`${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 || passed === 0 ? 1 : 0;
});
