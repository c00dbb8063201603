import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { hasDemo, seedDemo } from './seed';
import { networkHost, shareApiOnNetwork } from './stack/network';
import { DEV_PORTS } from './stack/ports';
import { startSchedule } from './stack/schedule';
import { run, runScript, type Settings } from './stack/script';
import { emptyStack, startStack, type Stack } from './stack/stack';

/** A first start that was interrupted leaves half a demo, which the next one replaces. */
async function loadWholeDemo(stack: Stack): Promise<void> {
  const unfinished = `.local/${stack.ports.api}/demo-unfinished`;
  if (existsSync(unfinished)) await emptyStack(stack);
  else if (await hasDemo(stack)) return;
  writeFileSync(unfinished, '');
  await seedDemo(stack);
  rmSync(unfinished);
}

async function startLocalBackend(): Promise<Settings> {
  console.log('Starting the local Supabase…');
  const host = networkHost();
  const stack = await startStack(DEV_PORTS, 'keep', host);
  await loadWholeDemo(stack);
  startSchedule(stack.url);
  await shareApiOnNetwork(DEV_PORTS);
  console.log(`
  The app                  http://localhost:${DEV_PORTS.web}
  Mail, codes and pushes   ${stack.outsideUrl}
  Test logins              dev/README.md
`);
  return {
    ...stack.appSettings,
    EXPO_PUBLIC_SUPABASE_URL: `http://${host}:${DEV_PORTS.network}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
}

runScript(async () => {
  for (const file of ['.env.local', '.env'].filter(existsSync)) process.loadEnvFile(file);
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
  const key = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
  if (!url !== !key) {
    throw new Error(
      'Set both EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_ANON_KEY, or neither for a local Supabase.',
    );
  }
  const settings = url ? {} : await startLocalBackend();
  const { ok } = await run(
    'expo',
    ['start', '--web', '--port', String(DEV_PORTS.web), ...process.argv.slice(2)],
    settings,
    'terminal',
  );
  process.exitCode = ok ? 0 : 1;
});
