import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type Settings = Record<string, string>;

const cleanups: (() => unknown)[] = [];

/** Runs when the script ends, however it ends. */
export function onExit(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

/** Runs `main`, then stops all that it started, on Ctrl-C too. A failure prints as one message. */
export function runScript(main: () => Promise<unknown>): void {
  let exiting: Promise<void> | undefined;
  const cleanUpAndExit = async (code: number): Promise<void> => {
    for (const cleanup of [...cleanups]) await Promise.resolve().then(cleanup).catch(console.error);
    process.exit(code);
  };
  const exit = (code: number): void => void (exiting ??= cleanUpAndExit(code));

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exit(130));
  main().then(
    () => exit(Number(process.exitCode ?? 0)),
    (error: Error) => {
      console.error(`\n${error.message}`, error.cause ?? '');
      exit(1);
    },
  );
}

interface Finished {
  ok: boolean;
  stdout: string;
  output: string;
}

/** `terminal` hands the command the terminal; `echo` shows its output and also keeps it. */
export async function run(
  command: string,
  args: string[],
  settings: Settings = {},
  show: 'terminal' | 'echo' | 'nothing' = 'echo',
): Promise<Finished> {
  const child = spawn(command, args, {
    env: { ...process.env, ...settings },
    stdio: show === 'terminal' ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    shell: process.platform === 'win32',
  });
  onExit(() => child.kill());
  const kept = { stdout: '', output: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name]?.setEncoding('utf8').on('data', (text: string) => {
      kept.output += text;
      if (name === 'stdout') kept.stdout += text;
      if (show === 'echo') process[name].write(text);
    });
  }
  const [code] = (await once(child, 'close').catch(() => [1])) as [number | null];
  return { ok: code === 0, ...kept };
}

export async function outputOf(
  command: string,
  args: string[],
  settings?: Settings,
): Promise<string> {
  const { ok, stdout, output } = await run(command, args, settings, 'nothing');
  if (!ok) throw new Error(`${command} ${args.join(' ')} failed:\n${output}`);
  return stdout;
}
