import { createAdaptorServer } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { listen } from './ports';
import { outputOf } from './script';
import { refuseSecretsIn } from './secrets';
import type { Stack } from './stack';

/** A production export, built with the stack's settings and none from `.env`. Gives its folder. */
export async function exportApp(stack: Stack, platforms: string[]): Promise<string> {
  const folder = `.local/${stack.ports.api}/${platforms.join('-')}`;
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await outputOf(
    'expo',
    [
      'export',
      '--output-dir',
      folder,
      ...flags,
      ...platforms.flatMap((name) => ['--platform', name]),
    ],
    {
      ...stack.appSettings,
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  );
  refuseSecretsIn(folder, stack.serviceKey);
  return folder;
}

/** Serves the web export at the stack's site URL, as a static host would. */
export async function serveWebApp(stack: Stack): Promise<void> {
  const root = await exportApp(stack, ['web']);
  const site = new Hono()
    // These files are named by their contents, so a browser may keep them.
    .on('GET', ['/_expo/static/*', '/assets/*'], (context, next) => {
      context.header('Cache-Control', 'public, max-age=31536000, immutable');
      return next();
    })
    .use(serveStatic({ root }))
    .use(serveStatic({ root, path: 'index.html' }));
  await listen(
    createAdaptorServer({ fetch: site.fetch, overrideGlobalObjects: false }),
    stack.ports.web,
  );
}
