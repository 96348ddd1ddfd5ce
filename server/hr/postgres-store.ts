import { sql as raw } from 'kysely';
import type { Sql } from '../database/sql';

export interface Command {
  id: number;
  name: string;
  arguments: unknown;
  requestedBy: string;
}

/** Exactly one of these names whom a command is about. */
interface Target {
  employeeId?: string;
  requestId?: string;
  punchId?: string;
}

export function postgresCommandStore(sql: Sql) {
  return {
    async next(): Promise<Command | undefined> {
      const { rows } = await raw<Command>`
        select id, name, arguments, requested_by as "requestedBy"
        from commands where status = 'waiting' order by id limit 1`.execute(
        sql,
      );
      return rows[0];
    },

    async employeeOf({
      employeeId,
      requestId,
      punchId,
    }: Target): Promise<string | undefined> {
      const { rows } = await raw<{ id: string }>`
        select id from employees where id = ${employeeId}
        union all select employee_id from leave_requests where id = ${requestId}
        union all select employee_id from general_requests where id = ${requestId}
        union all select employee_id from punches where id = ${punchId}`.execute(
        sql,
      );
      return rows[0]?.id;
    },

    /**
     * Locks the command for this transaction, and names its author to the
     * audit trail. False when another server has finished it.
     */
    async claim({ id }: Command): Promise<boolean> {
      const { rows } = await raw`
        select set_config('lerem.hr_user', requested_by, true)
        from commands where id = ${id} and status = 'waiting' for update`.execute(
        sql,
      );
      return rows.length > 0;
    },

    async finish(
      { id }: Command,
      status: 'done' | 'refused',
      outcome: string,
    ): Promise<void> {
      await raw`
        update commands set status = ${status}, outcome = ${outcome}
        where id = ${id} and status = 'waiting'`.execute(sql);
    },

    /** Leaves HR the zones that both PostgreSQL and the server know. */
    async offerTimeZones(known: string[]): Promise<void> {
      await raw`
        with withdrawn as (delete from time_zones where name <> all (${known}))
        insert into time_zones select name from private.named_zones where name = any (${known})
        on conflict do nothing`.execute(sql);
    },
  };
}
