// `npm run schema`: writes the table types that the migrations lead to.
import { createSql } from '@lerem/server/database/sql';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createTestDatabase } from './database';

const database = await createTestDatabase();
try {
  await generate({
    db: createSql(database.pool),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    includePattern: '{public,private}.*',
    typeMapping: { timestamptz: 'string', int8: 'number' },
    outFile: 'server/database/schema.ts',
  });
} finally {
  await database.drop();
}
