// Writes the database's TypeScript types from a fresh copy of the schema.
import { writeFileSync } from 'node:fs';
import { schemaTypes, TYPES_FILE } from './stack/schemaTypes';
import { runScript } from './stack/script';
import { startTestStack } from './stack/stack';

runScript(async () => writeFileSync(TYPES_FILE, await schemaTypes(await startTestStack())));
