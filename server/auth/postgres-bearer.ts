import { statement, type Sql } from '../database/sql';
import type { Bearer } from './store';

/** Reads a token's holder, with `columns` about the employee `caller` at hand. */
export function bearerStatement<AtHand>(columns = '') {
  const read = statement<{ bearer: Bearer & { atHand: AtHand } }>(`
    select row_to_json(bearer) as bearer from (
      select s.id as "sessionId", s.subject, t.issued_at as "issuedAt",
        caller as employee, (select more from (select ${columns}) more) as "atHand"
      from private.tokens t
      join private.sessions s on s.id = t.session_id
      left join lateral (
        select id, name, email, timezone, language, manager_id as "managerId",
          is_manager as "isManager", active
        from employees where auth_subject = s.subject and active
      ) caller on true
      where t.access_hash = $1
    ) bearer`);
  return async (sql: Sql, accessHash: string) =>
    (await read(sql, [accessHash]))[0]?.bearer ?? null;
}
