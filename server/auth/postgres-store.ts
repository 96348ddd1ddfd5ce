import { sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import { bearerStatement } from './postgres-bearer';
import type { AuthStore } from './store';

const readBearer = bearerStatement();

export function postgresAuthStore(sql: Sql): AuthStore {
  return {
    async saveCode(email, codeHash, expiresAt) {
      const code = { code_hash: codeHash, tries: 0, expires_at: expiresAt };
      await sql
        .insertInto('private.sign_in_codes')
        .values({ email, ...code })
        .onConflict(conflict => conflict.column('email').doUpdateSet(code))
        .execute();
    },

    async hasCode(email, now, maxTries) {
      const code = await sql
        .selectFrom('private.sign_in_codes')
        .select('email')
        .where('email', '=', email)
        .where('expires_at', '>', now)
        .where('tries', '<', maxTries)
        .executeTakeFirst();
      return code !== undefined;
    },

    async countTry(email, now) {
      const code = await sql
        .updateTable('private.sign_in_codes')
        .set({ tries: raw`tries + 1` })
        .where('email', '=', email)
        .where('expires_at', '>', now)
        .returning('tries')
        .executeTakeFirst();
      return code?.tries ?? null;
    },

    async takeCode(email, codeHash) {
      const { numDeletedRows } = await sql
        .deleteFrom('private.sign_in_codes')
        .where('email', '=', email)
        .where('code_hash', '=', codeHash)
        .executeTakeFirst();
      return numDeletedRows > 0;
    },

    async subjectFor(email) {
      const { subject } = await sql
        .insertInto('private.accounts')
        .values({ email })
        .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
        .returning('subject')
        .executeTakeFirstOrThrow();
      return subject;
    },

    async linkEmployee(subject, signedInSince) {
      await raw`
        with linked as (
          update employees e set auth_subject = a.subject
          from private.accounts a
          where a.subject = ${subject} and e.email = a.email and e.active
            and e.auth_subject is distinct from a.subject
          returning a.subject
        )
        delete from private.sessions s using linked
        where s.subject = linked.subject and s.signed_in_at < ${signedInSince}
      `.execute(sql);
    },

    async startSession(subject, pair) {
      const { numAffectedRows } = await raw`
        with session as (
          insert into private.sessions (id, subject, signed_in_at, refreshed_at)
          select ${pair.sessionId}, subject, ${pair.issuedAt}, ${pair.issuedAt}
          from private.accounts where subject = ${subject} for key share
          returning id, signed_in_at
        )
        insert into private.tokens (access_hash, refresh_hash, session_id, issued_at)
        select ${pair.accessHash}, ${pair.refreshHash}, id, signed_in_at
        from session`.execute(sql);
      return Boolean(numAffectedRows);
    },

    bearer: accessHash => readBearer(sql, accessHash),

    async refreshedAt(sessionId) {
      const session = await sql
        .selectFrom('private.sessions')
        .select('refreshed_at')
        .where('id', '=', sessionId)
        .executeTakeFirst();
      return session?.refreshed_at ?? null;
    },

    async rotate(parentHash, pair) {
      const { numAffectedRows } = await raw`
        with session as (
          update private.sessions s set refreshed_at = ${pair.issuedAt}
          from private.tokens parent
          where s.id = ${pair.sessionId} and parent.session_id = s.id
            and parent.refresh_hash = ${parentHash}
          returning s.id, s.refreshed_at, parent.refresh_hash as parent_hash
        ), retired as (
          delete from private.tokens t using session s
          where t.session_id = s.id and t.refresh_hash <> s.parent_hash
            and t.parent_hash is distinct from s.parent_hash
        )
        insert into private.tokens (access_hash, refresh_hash, parent_hash, session_id, issued_at)
        select ${pair.accessHash}, ${pair.refreshHash}, parent_hash, id, refreshed_at
        from session`.execute(sql);
      return Boolean(numAffectedRows);
    },

    async endSession(sessionId) {
      await sql
        .deleteFrom('private.sessions')
        .where('id', '=', sessionId)
        .execute();
    },

    async deleteExpired(now, refreshedBefore) {
      await sql
        .deleteFrom('private.sign_in_codes')
        .where('expires_at', '<=', now)
        .execute();
      await sql
        .deleteFrom('private.sessions')
        .where('refreshed_at', '<', refreshedBefore)
        .execute();
    },
  };
}
