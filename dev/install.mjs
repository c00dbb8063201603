// Runs before any package is there, so it uses only Node.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error('Irie Do needs Node.js 20.19 or later. Get it from https://nodejs.org.');
  process.exit(1);
}

// npm writes this file last, so an interrupted install is run again.
if (!existsSync('node_modules/.package-lock.json')) {
  console.log('Installing packages…');
  process.exit(spawnSync('npm ci --loglevel error', { stdio: 'inherit', shell: true }).status ?? 1);
}
