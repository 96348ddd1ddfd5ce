import { sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import type { LimitStore } from './store';

export function postgresLimitStore(sql: Sql): LimitStore {
  const among = (keys: string[]) => raw<boolean>`key = any(${keys})`;

  return {
    use: (key, now, resetsAt) =>
      sql
        .insertInto('private.rate_limits')
        .values({ key, used: 1, resets_at: resetsAt })
        .onConflict(conflict => {
          const running = raw`rate_limits.resets_at > ${now}`;
          return conflict.column('key').doUpdateSet({
            used: raw`case when ${running} then rate_limits.used + 1 else 1 end`,
            resets_at: raw`case when ${running} then rate_limits.resets_at else excluded.resets_at end`,
          });
        })
        .returning(['used', 'resets_at as resetsAt'])
        .executeTakeFirstOrThrow(),

    async giveBack(keys) {
      await sql
        .updateTable('private.rate_limits')
        .set({ used: raw`greatest(used - 1, 0)` })
        .where(among(keys))
        .execute();
    },

    async clear(keys) {
      await sql.deleteFrom('private.rate_limits').where(among(keys)).execute();
    },

    async deleteExpired(now) {
      await sql
        .deleteFrom('private.rate_limits')
        .where('resets_at', '<=', now)
        .execute();
    },
  };
}
