import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import type { Ports } from './ports';
import { onExit, outputOf, run, type Settings } from './script';

export interface Emulator {
  url: string;
  dbUrl: string;
  anonKey: string;
  serviceKey: string;
  /** The light emulator sends no sign-in mail, and writes the codes here. */
  logFile: string | undefined;
  testDatabase: () => Promise<string>;
  resetDatabase: () => Promise<string>;
}

interface Cli {
  supabase: (...args: string[]) => Promise<string>;
  /** The standard CLI runs in Docker and takes its ports from config.toml. A light one has `--port`. */
  inDocker: boolean;
}

const workdirOf = (ports: Ports): string => `.local/${ports.api}`;

async function findCli(ports: Ports): Promise<Cli> {
  const onPath = await run('supabase', ['--help'], {}, 'nothing');
  const inDocker = !onPath.output.includes('--port');
  if (inDocker && !(await run('docker', ['info'], {}, 'nothing')).ok) {
    throw new Error(
      'The local Supabase needs Docker. Install and start it (https://docs.docker.com/get-docker/), ' +
        'or set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_ANON_KEY to use a hosted project.',
    );
  }
  const flags = ['--workdir', workdirOf(ports), ...(inDocker ? [] : ['--port', String(ports.api)])];
  return {
    inDocker,
    supabase: (...args) =>
      onPath.ok
        ? outputOf('supabase', [...args, ...flags])
        : outputOf('npx', ['--yes', 'supabase', ...args, ...flags]),
  };
}

/** Each stack runs from its own copy of supabase/, with its own ports and secrets. */
async function prepareWorkdir(ports: Ports, secrets: Settings): Promise<void> {
  const workdir = workdirOf(ports);
  rmSync(`${workdir}/supabase`, { recursive: true, force: true });
  await cp('supabase', `${workdir}/supabase`, { recursive: true, dereference: true });
  const config = readFileSync('supabase/config.toml', 'utf8')
    .replace('"irie-do"', `"irie-do-${ports.api}"`)
    .replace('54321', String(ports.api))
    .replace('54322', String(ports.db))
    .replace('54324', String(ports.authMail));
  writeFileSync(`${workdir}/supabase/config.toml`, config);
  writeFileSync(
    `${workdir}/supabase/functions/.env`,
    Object.entries(secrets)
      .map(([name, value]) => `${name}=${value}\n`)
      .join(''),
  );
}

/** `secretsFor` is given the name by which functions reach this computer. */
export async function startEmulator(
  ports: Ports,
  data: 'keep' | 'reset',
  secretsFor: (host: string) => Settings,
): Promise<Emulator> {
  const { supabase, inDocker } = await findCli(ports);
  await prepareWorkdir(ports, secretsFor(inDocker ? 'host.docker.internal' : '127.0.0.1'));

  onExit(() => supabase('stop'));
  if (inDocker) await supabase('start');
  const report = await (data === 'reset' ? supabase('db', 'reset') : supabase('migration', 'up'));
  const status = JSON.parse(await supabase('status', '-o', 'json')) as Record<
    'API_URL' | 'DB_URL' | 'ANON_KEY' | 'SERVICE_ROLE_KEY',
    string
  >;
  return {
    url: status.API_URL,
    dbUrl: status.DB_URL,
    anonKey: status.ANON_KEY,
    serviceKey: status.SERVICE_ROLE_KEY,
    logFile: /^Log.*: (.+)$/m.exec(report)?.[1],
    testDatabase: () => supabase('test', 'db'),
    resetDatabase: () => supabase('db', 'reset'),
  };
}

/** Restarts a running emulator, keeping its data. Hosted projects have confirmation on by default. */
export async function setEmailConfirmation(ports: Ports, required: boolean): Promise<void> {
  const { supabase } = await findCli(ports);
  const config = `${workdirOf(ports)}/supabase/config.toml`;
  writeFileSync(
    config,
    readFileSync(config, 'utf8').replace(/(?<=enable_confirmations = )\w+/, String(required)),
  );
  await supabase('stop');
  await supabase('start');
}
