import { randomUUID } from 'node:crypto';
import { uploadAttachment } from '@lerem/core/api/attachments';
import { syncLocations, syncPunches } from '@lerem/core/api/attendance';
import type { Endpoint } from '@lerem/core/api/endpoint';
import { enrollFace, verifyFace } from '@lerem/core/api/face';
import { getMe } from '@lerem/core/api/me';
import { listNotifications } from '@lerem/core/api/notifications';
import { finishAddPasskey } from '@lerem/core/api/passkeys';
import { MINUTE, toIso } from '@lerem/core/time/units';
import { freshPortrait, portrait } from '../../dev/portraits/portraits';
import { createAuthenticator } from './authenticator';
import { sampleInput } from './sample-input';
import { hireTeam, sendRequest } from './self-service';
import type { World } from './world';

const SPOT = { lat: 36.190123, lng: 44.010123, accuracyM: 10 };
const NET_PAY = '1234567';
export const PDF = Buffer.from(
  '%PDF-1.7\n\0\xff Secret pay\n%%EOF\n',
  'latin1',
);

/** An employee on shift who has one of everything that the server keeps. */
export async function hireBusyEmployee(world: World) {
  const team = await hireTeam(world);
  const { me, manager } = team;
  const ago = (minutes: number) => toIso(world.clock.now() - minutes * MINUTE);
  await world.hr.updateEmployee(me.id, { name: 'Secret Name' });
  await me.call(enrollFace, { photo: await portrait(1) });

  async function punch(kind: string, minutesAgo: number, face: number) {
    const id = randomUUID();
    const photo = await freshPortrait(face);
    await me.call(verifyFace, { photoForm: { punchId: id }, photo });
    const item = {
      id,
      kind,
      deviceTime: ago(minutesAgo),
      createdOffline: true,
    };
    await me.call(syncPunches, { body: { punches: [{ ...item, ...SPOT }] } });
    return item;
  }
  const attach = async () =>
    me.call(uploadAttachment, {
      photoForm: { id: randomUUID() },
      photo: await portrait(3),
    });

  const rejected = await punch('in', 180, 2);
  const punches = [
    rejected,
    await punch('out', 120, 1),
    await punch('in', 60, 1),
  ];
  const point = { id: randomUUID(), recordedAt: ago(1), ...SPOT };
  await me.call(syncLocations, { body: { points: [point] } });

  const attachments = [await attach(), await attach()];
  const leave = await team.ask('2027-03-10', '2027-03-11', {
    reason: 'Secret illness',
    attachmentId: attachments[0].id,
  });
  const dispute = await sendRequest(me, {
    type: 'attendance_correction',
    title: 'Secret dispute',
    correction: {
      add: [{ kind: 'in', time: rejected.deviceTime }],
      setAside: [rejected.id],
    },
  });
  await world.hr.publishPayslip({
    email: me.email,
    periodMonth: '2027-02',
    netPay: NET_PAY,
    currency: 'IQD',
    pdf: PDF,
  });
  const [payslipNews] = (await me.call(listNotifications)).notifications;
  const passkey = await me.call(finishAddPasskey, {
    body: await createAuthenticator().create(me),
  });

  const rows = [me, ...punches, point, ...attachments, leave, dispute, passkey];
  return {
    me,
    manager,
    leaveTypeId: leave.leaveTypeId,
    siteIds: (await me.call(getMe)).siteIds,
    ids: [...rows.map(row => row.id), payslipNews.id, payslipNews.refId],
    /** Text that shows only in an answer about this employee. */
    secrets: ['Secret', me.email, NET_PAY, `${SPOT.lat}`, 'data:image'],
  };
}

export type BusyEmployee = Awaited<ReturnType<typeof hireBusyEmployee>>;

/** All that the employee and their manager can read, by route. */
export async function readEverything(
  { me, manager, ids }: BusyEmployee,
  endpoints: [string, Endpoint][],
) {
  const answers: Record<string, unknown[]> = {};
  for (const [name, endpoint] of endpoints) {
    if (endpoint.method === 'GET') {
      const inputs = (endpoint.params ? ids : [undefined]).map(id => ({
        params: { id },
        query: { ...sampleInput(endpoint).query, cursor: undefined },
      }));
      const replies = await Promise.all(
        inputs.flatMap(input =>
          [me, manager].map(who => who.send(endpoint, input)),
        ),
      );
      answers[name] = replies
        .filter(({ code }) => !code)
        .map(({ body }) => body);
    }
  }
  return answers;
}
