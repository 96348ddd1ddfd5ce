// `npm run schema`: writes the table types that the migrations lead to.
import { writeFile } from 'node:fs/promises';
import { createSql } from '@lerem/server/database/sql';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createTestDatabase } from './database';

const database = await createTestDatabase();
try {
  const types = await generate({
    db: createSql(database.pool),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    includePattern: '{public,private}.*',
    typeMapping: { timestamptz: 'string', int8: 'number' },
    outFile: null,
  });
  // The columns' comments are for HR.
  const bare = types.replace(/^ +\/\*\*[^]*?\*\/\n/gm, '');
  await writeFile('server/database/schema.ts', bare);
} finally {
  await database.drop();
}
