import type { Sql } from '../database/sql';
import type { PasskeyStore } from './store';

export function postgresPasskeyStore(sql: Sql): PasskeyStore {
  const passkeys = () =>
    sql
      .selectFrom('private.passkeys')
      .select([
        'id',
        'subject',
        'credential_id as credentialId',
        'public_key as publicKey',
        'counter',
        'name',
        'created_at as createdAt',
        'last_used_at as lastUsedAt',
      ]);

  return {
    async saveChallenge({ id, challenge, employeeId, expiresAt }) {
      await sql
        .insertInto('private.passkey_challenges')
        .values({
          id,
          challenge,
          employee_id: employeeId,
          expires_at: expiresAt,
        })
        .execute();
    },

    takeChallenge: async id =>
      (await sql
        .deleteFrom('private.passkey_challenges')
        .where('id', '=', id)
        .returning([
          'id',
          'challenge',
          'employee_id as employeeId',
          'expires_at as expiresAt',
        ])
        .executeTakeFirst()) ?? null,

    async deleteExpiredChallenges(now) {
      await sql
        .deleteFrom('private.passkey_challenges')
        .where('expires_at', '<=', now)
        .execute();
    },

    async add(passkey) {
      const { numInsertedOrUpdatedRows } = await sql
        .insertInto('private.passkeys')
        .values({
          id: passkey.id,
          subject: passkey.subject,
          credential_id: passkey.credentialId,
          public_key: passkey.publicKey,
          counter: passkey.counter,
          name: passkey.name,
          created_at: passkey.createdAt,
        })
        .onConflict(conflict => conflict.doNothing())
        .executeTakeFirst();
      return Boolean(numInsertedOrUpdatedRows);
    },

    of: subject =>
      passkeys().where('subject', '=', subject).orderBy('created_at').execute(),

    byCredentialId: async credentialId =>
      (await passkeys()
        .where('credential_id', '=', credentialId)
        .executeTakeFirst()) ?? null,

    async recordUse(id, counter, usedAt) {
      await sql
        .updateTable('private.passkeys')
        .set({ counter, last_used_at: usedAt })
        .where('id', '=', id)
        .execute();
    },

    async remove(subject, id) {
      const { numDeletedRows } = await sql
        .deleteFrom('private.passkeys')
        .where('subject', '=', subject)
        .where('id', '=', id)
        .executeTakeFirst();
      return numDeletedRows > 0;
    },
  };
}
