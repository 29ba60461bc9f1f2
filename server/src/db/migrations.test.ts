import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, it } from 'vitest';

import { MIGRATIONS_FOLDER } from '../assets';

it('the migrations lead to the tables that the code declares', async () => {
  const modules = Object.values(import.meta.glob('../**/tables.ts', { eager: true }));
  const declared = generateDrizzleJson(
    Object.assign({}, ...modules),
    undefined,
    undefined,
    'snake_case',
  );
  const meta = path.join(MIGRATIONS_FOLDER, 'meta');
  const latest = readdirSync(meta).findLast((name) => name.endsWith('_snapshot.json'));
  const migrated = JSON.parse(readFileSync(path.join(meta, latest), 'utf8'));
  expect(await generateMigration(migrated, declared)).toEqual([]);
});
