import { randomUUID } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import {
  SESSION_END_CHANNEL,
  type AuthStore,
  type TokenPair,
} from '@lerem/server/auth/store';
import { deleteWhere } from './delete-where';
import type { Memory } from './memory';

interface Code {
  codeHash: string;
  tries: number;
  expiresAt: string;
}

interface Session {
  subject: string;
  signedInAt: string;
  refreshedAt: string;
}

export function memoryAuthStore(
  memory: Memory,
  channels: EventEmitter,
): AuthStore & { closeAccount(email: string): Promise<void> } {
  const { employees } = memory.company;
  const subjectsByEmail = new Map<string, string>();
  const codes = new Map<string, Code>();
  const sessions = new Map<string, Session>();
  const pairs = new Map<string, TokenPair & { parentHash?: string }>();

  function endSessions(matches: (session: Session, id: string) => boolean) {
    for (const id of deleteWhere(sessions, matches)) {
      deleteWhere(pairs, pair => pair.sessionId === id);
      channels.emit(SESSION_END_CHANNEL, id);
    }
  }

  return {
    async saveCode(email, codeHash, expiresAt) {
      codes.set(email, { codeHash, tries: 0, expiresAt });
    },

    async hasCode(email, now, maxTries) {
      const code = codes.get(email);
      return !!code && code.expiresAt > now && code.tries < maxTries;
    },

    async countTry(email, now) {
      const code = codes.get(email);
      return code && code.expiresAt > now ? ++code.tries : null;
    },

    takeCode: async (email, codeHash) =>
      codes.get(email)?.codeHash === codeHash && codes.delete(email),

    async subjectFor(email) {
      const subject = subjectsByEmail.get(email) ?? randomUUID();
      subjectsByEmail.set(email, subject);
      return subject;
    },

    async linkEmployee(subject, signedInSince) {
      const employee = employees.find(
        row => row.active && subjectsByEmail.get(row.email) === subject,
      );
      if (employee && employee.authSubject !== subject) {
        employee.authSubject = subject;
        endSessions(
          session =>
            session.subject === subject && session.signedInAt < signedInSince,
        );
      }
    },

    async closeAccount(email) {
      const { passkeys } = memory.stores;
      const subject = subjectsByEmail.get(email) ?? '';
      subjectsByEmail.delete(email);
      codes.delete(email);
      endSessions(session => session.subject === subject);
      for (const { id } of await passkeys.of(subject)) {
        await passkeys.remove(subject, id);
      }
    },

    async startSession(subject, pair) {
      if (![...subjectsByEmail.values()].includes(subject)) {
        return false;
      }
      sessions.set(pair.sessionId, {
        subject,
        signedInAt: pair.issuedAt,
        refreshedAt: pair.issuedAt,
      });
      pairs.set(pair.accessHash, pair);
      return true;
    },

    async bearer(accessHash) {
      const pair = pairs.get(accessHash);
      const session = pair && sessions.get(pair.sessionId);
      if (!session) {
        return null;
      }
      const row = employees.find(
        ({ active, authSubject }) => active && authSubject === session.subject,
      );
      const employee = row ? await memory.stores.employees.byId(row.id) : null;
      return { ...pair, ...session, employee };
    },

    refreshedAt: async id => sessions.get(id)?.refreshedAt ?? null,

    async rotate(parentHash, pair) {
      const session = sessions.get(pair.sessionId);
      const parent = [...pairs.values()].find(
        ({ refreshHash }) => refreshHash === parentHash,
      );
      if (!session || !parent) {
        return false;
      }
      deleteWhere(
        pairs,
        other =>
          other.sessionId === pair.sessionId &&
          other !== parent &&
          other.parentHash !== parentHash,
      );
      pairs.set(pair.accessHash, { ...pair, parentHash });
      session.refreshedAt = pair.issuedAt;
      return true;
    },

    endSession: async sessionId => endSessions((_, id) => id === sessionId),

    async deleteExpired(now, refreshedBefore) {
      deleteWhere(codes, code => code.expiresAt <= now);
      endSessions(session => session.refreshedAt < refreshedBefore);
    },
  };
}
