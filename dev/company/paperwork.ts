import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { Decision, RequestStatus } from '@lerem/core/api/decisions';
import { leaveForm } from '@lerem/core/api/leave';
import { requestForm } from '@lerem/core/api/requests';
import { MINUTE } from '@lerem/core/time/units';
import { storeAttachment } from '@lerem/server/attachments/service';
import type { Stores } from '@lerem/server/database/database';
import type { Employee } from '@lerem/server/employees/store';
import {
  cancelLeaveRequest,
  decideLeaveRequest,
} from '@lerem/server/leave/decide';
import { submitLeave } from '@lerem/server/leave/submit';
import {
  cancelGeneralRequest,
  decideGeneralRequest,
} from '@lerem/server/requests/decide';
import { submitRequest } from '@lerem/server/requests/submit';
import type { Demo, Member } from './demo';
import type { Happening } from './happenings';

const ANSWERED_AFTER_MS = 137 * MINUTE;

/** When a request was made, and what became of it. */
interface Course {
  at: number;
  status?: RequestStatus;
  comment?: string;
  photo?: Buffer;
}

interface Desk<Schema extends z.ZodType> {
  schema: Schema;
  submit(
    stores: Stores,
    by: Employee,
    form: z.output<Schema>,
    now: number,
  ): Promise<{ id: string }>;
  cancel(
    stores: Stores,
    id: string,
    by: Employee,
    now: number,
  ): Promise<unknown>;
  decide(
    stores: Stores,
    id: string,
    by: Employee | 'hr',
    decision: Decision,
    now: number,
  ): Promise<unknown>;
}

/** A member's past requests, made through the server's own services. */
export function paperwork({ db }: Demo, { employee }: Member) {
  async function attach(photo: Buffer, at: number): Promise<string> {
    const id = randomUUID();
    await storeAttachment(db, employee.id, { id, photo }, at);
    return id;
  }

  const filing =
    <Schema extends z.ZodType>(desk: Desk<Schema>) =>
    (
      fields: Omit<z.input<Schema>, 'id'>,
      { at, status = 'pending', comment, photo }: Course,
    ): Happening => ({
      at,
      async happen() {
        const attachmentId = photo && (await attach(photo, at));
        const form = desk.schema.parse({
          ...fields,
          id: randomUUID(),
          attachmentId,
        });
        const answeredAt = at + ANSWERED_AFTER_MS;
        await db.forEmployee(employee.id, async stores => {
          const { id } = await desk.submit(stores, employee, form, at);
          if (status === 'cancelled') {
            await desk.cancel(stores, id, employee, answeredAt);
          } else if (status !== 'pending') {
            const decider = await stores.employees.deciderOf(employee.id);
            await desk.decide(
              stores,
              id,
              decider ?? 'hr',
              { status, comment },
              answeredAt,
            );
          }
        });
      },
    });

  return {
    askLeave: filing({
      schema: leaveForm,
      submit: submitLeave,
      cancel: cancelLeaveRequest,
      decide: decideLeaveRequest,
    }),
    ask: filing({
      schema: requestForm,
      submit: submitRequest,
      cancel: cancelGeneralRequest,
      decide: decideGeneralRequest,
    }),
  };
}
