import { format, resolveConfig } from 'prettier';
import type { Emulator } from './emulator';
import { outputOf } from './script';

export const TYPES_FILE = 'src/types/database.ts';

export async function schemaTypes({ dbUrl }: Emulator): Promise<string> {
  const types = await outputOf(
    'node',
    ['node_modules/@supabase/postgres-meta/dist/server/server.js'],
    {
      PG_META_DB_URL: dbUrl,
      PG_META_GENERATE_TYPES: 'typescript',
      PG_META_GENERATE_TYPES_INCLUDED_SCHEMAS: 'public',
    },
  );
  const withoutEmulatorParts = types.replace(/ *_local_admin: \{[^]*?Returns: Json\s*\}\n/, '');
  return format(`// Made by \`npm run generate:types\`.\n${withoutEmulatorParts}`, {
    ...(await resolveConfig(TYPES_FILE)),
    filepath: TYPES_FILE,
  });
}
