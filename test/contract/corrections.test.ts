import { randomUUID } from 'node:crypto';
import { getRequestEvidence } from '@lerem/core/api/corrections';
import { enrollFace, verifyFace } from '@lerem/core/api/face';
import {
  cancelRequest,
  createRequest,
  decideRequest,
  getRequest,
  listRequests,
} from '@lerem/core/api/requests';
import { getTeamLocations } from '@lerem/core/api/team';
import { monthRange } from '@lerem/core/time/dates';
import { reviewPunch } from '@lerem/server/attendance/review';
import { decideGeneralRequest } from '@lerem/server/requests/decide';
import { submitRequest } from '@lerem/server/requests/submit';
import { describe, expect, it } from 'vitest';
import { freshPortrait } from '../../dev/portraits/portraits';
import { at, forgottenOut, hireWorker, north } from '../support/attendance';
import { describeContract } from '../support/contract';
import {
  about,
  deciding,
  newsFor,
  requestForm,
  sendRequest,
} from '../support/self-service';

const PHOTO = expect.stringMatching(/^data:image\/jpeg;base64,/);
const MISSED_DAY = [
  { kind: 'in', time: at('03-04 08:00') },
  { kind: 'out', time: at('03-04 16:00') },
];

const correctionForm = correction =>
  requestForm({ type: 'attendance_correction', details: '', correction });

describeContract('corrections', world => {
  const review = (employeeId, punchId, outcome) =>
    world.deps.db.forEmployee(employeeId, stores =>
      reviewPunch(stores, punchId, outcome, { by: 'hr' }, world.clock.now()),
    );

  const decideAsHr = ({ id, employeeId }, status) =>
    world.deps.db.forEmployee(employeeId, stores =>
      decideGeneralRequest(
        stores,
        id,
        'hr',
        { status, comment: 'Gate log' },
        world.clock.now(),
      ),
    );

  it('ends a forgotten shift at once, and pays it once approved', async () => {
    const { me, manager, punch, send, days } = await hireWorker(world);
    await punch('in', '22:00');
    world.clock.set(at('03-08 15:00'));
    const out = forgottenOut('03-08 06:00', '03-08 15:00');
    expect(await send(out, out)).toMatchObject([
      { status: 'done' },
      { status: 'done' },
    ]);
    await send(out);

    expect((await me.call(listRequests)).requests).toMatchObject([
      {
        id: out.id,
        type: 'attendance_correction',
        details: 'I forgot',
        forDate: '2027-03-07',
      },
    ]);
    expect(await newsFor(manager)).toMatchObject([
      { kind: 'new_request_to_approve' },
    ]);
    expect(await manager.call(getTeamLocations)).toEqual({ members: [] });
    expect(await days()).toMatchObject([
      { totalMinutes: 0, segments: [{ status: 'awaiting_approval' }] },
    ]);

    await manager.call(decideRequest, deciding(out, 'approved'));
    expect(await days()).toMatchObject([
      { totalMinutes: 480, corrected: true },
    ]);
  });

  it('leaves someone off shift, unpaid, when their proposed clock-out is rejected', async () => {
    const { manager, punch, send, days } = await hireWorker(world);
    await punch('in', '08:00');
    world.clock.set(at('20:00'));
    const out = forgottenOut('17:00', '20:00');
    await send(out);
    await manager.call(
      decideRequest,
      deciding(out, 'rejected', 'You left at noon'),
    );
    expect(await days()).toMatchObject([
      { totalMinutes: 0, corrected: false, segments: [{ status: 'excluded' }] },
    ]);
    expect(await manager.call(getTeamLocations)).toEqual({ members: [] });
  });

  it('fails a proposed punch in the future, or with a request’s id, and no other', async () => {
    const { me, checked, send } = await hireWorker(world);
    const { id } = await sendRequest(await world.hire());
    const results = await send(
      await checked('in', '07:00'),
      forgottenOut('09:00', '09:00'),
      { ...forgottenOut('07:30', '08:00'), id },
    );
    expect(results.map(result => result.code)).toEqual([
      undefined,
      'correction_in_future',
      'id_taken',
    ]);
    expect((await me.call(listRequests)).requests).toEqual([]);
  });

  it('refuses a future time, and a punch that is not the employee’s', async () => {
    const { me } = await hireWorker(world);
    const theirs = await (await hireWorker(world)).punch('in', '08:00');
    const refusal = correction =>
      me.refusal(createRequest, correctionForm(correction));
    expect(await refusal({ add: [{ kind: 'out', time: at('09:00') }] })).toBe(
      'correction_in_future',
    );
    expect(await refusal({ setAside: [theirs.id] })).toBe(
      'correction_unknown_punch',
    );
    expect(await refusal({ setAside: [randomUUID()] })).toBe(
      'correction_unknown_punch',
    );
    expect((await me.call(listRequests)).requests).toEqual([]);
  });

  it('shows the day as it is and as it would be, and changes it only on approval', async () => {
    const { manager, punch, correct, days } = await hireWorker(world);
    await punch('in', '08:00');
    const early = await punch('out', '12:00');
    await punch('in', '03-08 08:00');
    const request = await correct({
      add: [{ kind: 'out', time: at('16:00') }],
      setAside: [early.id],
    });
    const evidence = {
      before: [{ date: '2027-03-07', totalMinutes: 240, corrected: false }],
      after: [{ date: '2027-03-07', totalMinutes: 480, corrected: true }],
      photos: [],
      reference: null,
    };
    expect(
      await manager.call(getRequestEvidence, about(request)),
    ).toMatchObject(evidence);
    expect((await days())[0].totalMinutes).toBe(240);

    await manager.call(decideRequest, deciding(request, 'approved'));
    expect((await days())[0]).toMatchObject({
      totalMinutes: 480,
      punches: [
        {},
        { id: early.id, deviceTime: at('12:00'), withdrawn: true },
        { proposal: { status: 'approved' } },
      ],
    });
    expect(
      await manager.call(getRequestEvidence, about(request)),
    ).toMatchObject(evidence);
    expect(request.forDate).toBe('2027-03-07');
  });

  it('pays nothing for a cancelled correction', async () => {
    const { me, correct, days } = await hireWorker(world);
    await me.call(cancelRequest, about(await correct({ add: MISSED_DAY })));
    const declined = { proposal: { status: 'declined' } };
    expect(await days()).toMatchObject([
      { totalMinutes: 0, punches: [declined, declined] },
    ]);
  });

  it('shows a disputed photo beside the reference, to the owner and manager alone', async () => {
    const { me, manager, punch, correct } = await hireWorker(world);
    const id = randomUUID();
    await me.call(enrollFace, { photo: await freshPortrait(1) });
    await me.call(verifyFace, {
      photoForm: { punchId: id },
      photo: await freshPortrait(2),
    });
    await punch('in', '08:00', { id, score: null });
    const request = about(
      await correct({
        add: [{ kind: 'in', time: at('08:00') }],
        setAside: [id],
      }),
    );

    const evidence = await manager.call(getRequestEvidence, request);
    expect(evidence).toMatchObject({
      photos: [{ punchId: id, photo: PHOTO }],
      reference: PHOTO,
    });
    expect(await me.call(getRequestEvidence, request)).toEqual(evidence);
    const stranger = await world.hire({
      isManager: true,
      managerId: manager.id,
    });
    expect(await stranger.refusal(getRequestEvidence, request)).toBe(
      'not_found',
    );
  });

  it('shows the new reference once a re-enrollment is used', async () => {
    const { me, manager } = await hireWorker(world);
    await me.call(enrollFace, { photo: await freshPortrait(3) });
    const request = await sendRequest(me, { type: 'face_reenroll' });
    await manager.call(decideRequest, deciding(request, 'approved'));
    expect(
      (await manager.call(getRequestEvidence, about(request))).reference,
    ).toBeNull();
    await me.call(enrollFace, { photo: await freshPortrait(4) });
    expect(
      (await manager.call(getRequestEvidence, about(request))).reference,
    ).toEqual(PHOTO);
  });

  it('lets HR correct a leaver’s day', async () => {
    const { me } = await hireWorker(world);
    const { db, now } = world.deps;
    await world.hr.updateEmployee(me.id, { active: false });
    await db.forEmployee(me.id, async stores => {
      const { body } = correctionForm({ add: MISSED_DAY, setAside: [] });
      await submitRequest(
        stores,
        await stores.employees.byId(me.id),
        body,
        now(),
      );
      await decideGeneralRequest(
        stores,
        body.id,
        'hr',
        { status: 'approved' },
        now(),
      );
    });
    expect(
      JSON.parse(await db.attendance.days(me.id, monthRange('2027-03'))),
    ).toMatchObject([{ totalMinutes: 480 }]);
  });

  it('pays a failed punch that HR accepts, until HR sets it aside', async () => {
    const { me, punch, days } = await hireWorker(world);
    const { id } = await punch('in', '08:00', {
      ...north(500),
      evidence: { mocked: true },
    });
    await punch('out', '12:00');
    await review(me.id, id, 'accepted');
    expect(await days()).toMatchObject([
      { totalMinutes: 240, segments: [{ held: false }] },
    ]);
    await review(me.id, id, 'set_aside');
    expect(await days()).toMatchObject([
      { totalMinutes: 0, punches: [{ review: 'set_aside' }, {}] },
    ]);
  });

  describe('of a day that is with HR', () => {
    const MOCKED = { evidence: { mocked: true } };
    const again = id => ({
      add: [{ kind: 'in', time: at('08:00') }],
      setAside: [id],
    });

    async function workedMorning(options = {}) {
      const worker = await hireWorker(world);
      const { id } = await worker.punch('in', '08:00', options);
      await worker.punch('out', '12:00');
      const approve = request =>
        worker.manager.send(decideRequest, deciding(request, 'approved'));
      return { ...worker, id, approve };
    }

    it.each([
      ['replaces', again],
      ['steps around', () => ({ add: [{ kind: 'in', time: at('08:01') }] })],
    ])(
      'keeps a manager from approving one that %s a held punch, until HR accepts it',
      async (_, change) => {
        const { me, manager, id, correct, approve, days } =
          await workedMorning(MOCKED);
        const request = await correct(change(id));
        const decider = async () =>
          (await me.call(getRequest, about(request))).deciderName;

        expect(request.deciderName).toBeNull();
        expect(await decider()).toBeNull();
        expect((await approve(request)).code).toBe('correction_with_hr');
        expect(await days()).toMatchObject([{ segments: [{ held: true }] }]);

        await review(me.id, id, 'accepted');
        expect(await decider()).toBe(manager.name);
        expect((await approve(request)).status).toBe(200);
      },
    );

    it('keeps a manager from splitting an overlong segment to release it', async () => {
      const { punch, correct, manager } = await hireWorker(world);
      await punch('in', '02:00');
      await punch('out', '22:00');
      const request = await correct({
        add: [
          { kind: 'out', time: at('12:00') },
          { kind: 'in', time: at('12:00') },
        ],
      });

      expect(
        await manager.refusal(decideRequest, deciding(request, 'approved')),
      ).toBe('correction_with_hr');
    });

    it('lets only HR pay a punch that HR set aside', async () => {
      const { me, id, correct, approve, days } = await workedMorning();
      const request = await correct(again(id));
      await review(me.id, id, 'set_aside');

      expect((await approve(request)).code).toBe('correction_with_hr');
      expect(await days()).toMatchObject([{ totalMinutes: 0 }]);

      await decideAsHr(request, 'approved');
      expect(await days()).toMatchObject([{ totalMinutes: 240 }]);
    });

    it.each([
      ['approved', id => ({ setAside: [id] })],
      ['rejected', () => ({ add: [{ kind: 'in', time: at('07:00') }] })],
    ])(
      'does not let a manager undo a correction that HR %s',
      async (status, change) => {
        const { id, correct, approve } = await workedMorning();
        await decideAsHr(await correct(change(id)), status);

        const request = await correct({
          add: [{ kind: 'in', time: at('07:00') }],
        });

        expect((await approve(request)).code).toBe('correction_with_hr');
      },
    );

    it('still lets a manager reject one, and approve another day’s', async () => {
      const { manager, id, correct, approve } = await workedMorning(MOCKED);
      const rejection = deciding(await correct(again(id)), 'rejected', 'No');

      expect((await manager.send(decideRequest, rejection)).status).toBe(200);
      expect((await approve(await correct({ add: MISSED_DAY }))).status).toBe(
        200,
      );
    });
  });

  it('keeps a corrected day in the zone that it was worked in', async () => {
    const { me, manager, punch, days } = await hireWorker(world);
    const { id } = await punch('in', '20:00');
    await punch('out', '23:00');
    await world.hr.updateEmployee(me.id, { timezone: 'Asia/Tokyo' });
    const request = await sendRequest(me, {
      type: 'attendance_correction',
      forDate: '2027-03-07',
      correction: { add: [{ kind: 'in', time: at('19:00') }], setAside: [id] },
    });
    await manager.call(decideRequest, deciding(request, 'approved'));
    expect(await days()).toMatchObject([
      { date: '2027-03-07', timezone: 'Asia/Baghdad', totalMinutes: 240 },
    ]);
  });

  it('refuses to accept an unknown punch, or one whose request is not approved', async () => {
    const { me, send } = await hireWorker(world);
    const [{ id }] = await send(forgottenOut('07:00', '08:00'));
    await expect(review(me.id, id, 'accepted')).rejects.toThrow(
      'request is approved',
    );
    await expect(review(me.id, randomUUID(), 'accepted')).rejects.toThrow(
      'no such punch',
    );
  });
});
