import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEMO_EMAILS, DEMO_PASSWORD } from '../seed/logins';
import { refuseSecretsIn } from './secrets';

function checkExportOf(text) {
  const folder = mkdtempSync(join(tmpdir(), 'export-'));
  try {
    mkdirSync(join(folder, 'js'));
    writeFileSync(join(folder, 'js', 'entry.js'), `const words = "${text}";`);
    refuseSecretsIn(folder, 'the-service-key');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test.each([
  [DEMO_PASSWORD, 'a test login'],
  [DEMO_EMAILS.staff, 'a test login'],
  ['4242 4242 4242 4242', 'a test card'],
  ['4000000000000002', 'a test card'],
  ['the-service-key', 'a server key'],
])('an export with %s in it is refused', (text, kind) => {
  expect(() => checkExportOf(text)).toThrow(`entry.js holds ${kind}.`);
});

test("a form's example address is no secret", () => {
  expect(() => checkExportOf('name@example.com')).not.toThrow();
});
