// Serves the production web export over a fresh demo, until Ctrl-C.
import { seedDemo } from './seed';
import { serveWebApp } from './stack/bundles';
import { startSchedule } from './stack/schedule';
import { runScript } from './stack/script';
import { startTestStack } from './stack/stack';

runScript(async () => {
  const stack = await startTestStack();
  await Promise.all([seedDemo(stack), serveWebApp(stack)]);
  startSchedule(stack.url);
  console.log(
    `The app: ${stack.siteUrl}\nMail, codes and pushes: ${stack.outsideUrl}\nDatabase: ${stack.dbUrl}`,
  );
  await new Promise(() => undefined);
});
