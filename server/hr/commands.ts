import { id } from '@lerem/core/api/fields';
import { MINUTE } from '@lerem/core/time/units';
import { zoneNames } from '@lerem/core/time/zones';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';
import { postgresStores, withEmployeeLock } from '../database/postgres';
import { createSql } from '../database/sql';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { ACTIONS } from './actions';
import { postgresCommandStore, type Command } from './postgres-store';

const target = z
  .object({ employeeId: id, requestId: id, punchId: id })
  .partial();

/**
 * Carries out, in order and once across all servers, the commands that HR's
 * procedures queue. The returned function stops it.
 */
export function startHrCommands(
  pool: Pool,
  { db, now }: Pick<Deps, 'db' | 'now'>,
  log: Pick<FastifyBaseLogger, 'error'>,
): () => Promise<void> {
  const sql = createSql(pool);
  const commands = postgresCommandStore(sql);

  async function carryOut(command: Command) {
    const action = ACTIONS.get(command.name);
    const employeeId = await commands.employeeOf(
      target.parse(command.arguments),
    );
    const employee = employeeId && (await db.employees.byId(employeeId));
    if (!action || !employee) {
      throw new ApiError(
        'not_found',
        action
          ? 'There is no request or punch with that id.'
          : 'There is no such command.',
      );
    }
    await withEmployeeLock(sql, employee.id, async transaction => {
      const locked = postgresCommandStore(transaction);
      if (await locked.claim(command)) {
        const context = {
          stores: postgresStores(transaction),
          employee,
          by: command.requestedBy,
          now: now(),
        };
        await locked.finish(
          command,
          'done',
          await action(context, command.arguments),
        );
      }
    });
  }

  function explain(error: unknown): string {
    if (error instanceof z.ZodError) {
      return error.issues
        .map(
          issue =>
            `Check "${issue.path.join('.')}": ${issue.message.replace('_', ' ')}.`,
        )
        .join(' ');
    }
    if (!(error instanceof ApiError)) {
      log.error({ err: error }, 'An HR command failed.');
      return 'The server could not do that, and changed nothing. Its log has the cause.';
    }
    if (error.code === 'unavailable') {
      throw error;
    }
    return error.message;
  }

  async function drain() {
    for (let command; (command = await commands.next());) {
      try {
        await carryOut(command);
      } catch (error) {
        await commands.finish(command, 'refused', explain(error));
      }
    }
  }

  let working = Promise.resolve();
  function enqueue(work: () => Promise<void>) {
    working = working
      .then(work)
      .catch(error => log.error({ err: error }, 'HR commands are waiting.'));
  }

  const retry = setInterval(() => enqueue(drain), MINUTE);
  const stopListening = db.listen('commands', {
    onMessage: () => enqueue(drain),
    onListening() {
      enqueue(drain);
      enqueue(() => commands.offerTimeZones(zoneNames()));
    },
  });

  return async () => {
    clearInterval(retry);
    await stopListening();
    await working;
  };
}
