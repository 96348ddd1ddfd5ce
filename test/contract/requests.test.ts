import { createLeave } from '@lerem/core/api/leave';
import { getMe } from '@lerem/core/api/me';
import {
  cancelRequest,
  createRequest,
  decideRequest,
  getRequest,
  listRequests,
  requestType,
} from '@lerem/core/api/requests';
import { expect, it } from 'vitest';
import { describeContract } from '../support/contract';
import {
  about,
  deciding,
  hireTeam,
  newsFor,
  requestForm,
  sendRequest,
} from '../support/self-service';

const correction = {
  add: [{ kind: 'in', time: '2027-03-04T08:00:00+03:00' }],
  setAside: [],
};

describeContract('general requests', world => {
  it('takes null for a field that may be left out', async () => {
    const { me, manager } = await hireTeam(world);
    const request = await sendRequest(me, { forDate: null, correction: null });
    expect(
      await manager.call(decideRequest, deciding(request, 'approved', null)),
    ).toMatchObject({ status: 'approved', comment: null, correction: null });
  });

  it.each(requestType.options)(
    'carries a request of type %s to the manager and the answer back',
    async type => {
      const { me, manager } = await hireTeam(world);
      const request = await sendRequest(me, {
        type,
        details: '<b>Soon</b>',
        forDate: '2027-02-07',
      });
      expect(request).toMatchObject({
        type,
        details: '<b>Soon</b>',
        forDate: '2027-02-07',
        deciderName: manager.name,
      });
      expect(await manager.call(getRequest, about(request))).toEqual(request);

      const decided = await manager.call(
        decideRequest,
        deciding(request, 'approved', 'Done'),
      );
      expect((await me.call(listRequests)).requests).toEqual([decided]);
      expect(await newsFor(manager)).toMatchObject([
        { kind: 'new_request_to_approve', request: { type } },
      ]);
      expect(await newsFor(me)).toMatchObject([
        { kind: 'request_decided', status: 'approved', refId: request.id },
      ]);
      expect((await me.call(getMe)).canReenroll).toBe(type === 'face_reenroll');
    },
  );

  it('allows no new face photo after a rejection', async () => {
    const { me, manager } = await hireTeam(world);
    const request = await sendRequest(me, { type: 'face_reenroll' });
    expect(
      await manager.refusal(decideRequest, deciding(request, 'rejected')),
    ).toBe('comment_required');
    await manager.call(decideRequest, deciding(request, 'rejected', 'See me'));
    expect((await me.call(getMe)).canReenroll).toBe(false);
  });

  it('counts lengths in characters', async () => {
    const longest = { title: '🧾'.repeat(80), details: 'ڵ'.repeat(1000) };
    expect(await sendRequest(await world.hire(), longest)).toMatchObject(
      longest,
    );
  });

  it.each([
    ['a title of spaces', { title: '  ' }],
    ['a title that is too long', { title: 'a'.repeat(81) }],
    ['details that are too long', { details: 'a'.repeat(1001) }],
    ['a correction on another type', { correction }],
  ])('refuses %s', async (_, fields) => {
    const me = await world.hire();
    expect(await me.refusal(createRequest, requestForm(fields))).toBe(
      'invalid_input',
    );
  });

  it('is with HR when there is no manager, and never for oneself to decide', async () => {
    const me = await world.hire({ isManager: true });
    const request = await sendRequest(me);
    expect(request).toMatchObject({ status: 'pending', deciderName: null });
    expect(await me.refusal(decideRequest, deciding(request, 'approved'))).toBe(
      'own_request',
    );
  });

  it('makes one request of a form that is sent several times at once', async () => {
    const { me, manager } = await hireTeam(world);
    const { body } = requestForm({ type: 'attendance_correction', correction });
    const [first, ...others] = await Promise.all(
      [1, 2, 3].map(() => me.call(createRequest, { body })),
    );
    expect(first.forDate).toBe('2027-03-04');
    expect(others).toEqual([first, first]);
    expect(await newsFor(manager)).toHaveLength(1);
    expect(
      await me.refusal(createRequest, {
        body: { ...body, correction: undefined },
      }),
    ).toBe('id_taken');
  });

  it('never gives one id to both leave and a general request', async () => {
    const { me, ask, form } = await hireTeam(world);
    const [leave, request] = [await ask('2027-03-08'), await sendRequest(me)];

    expect([
      await me.refusal(createRequest, requestForm({ id: leave.id })),
      await me.refusal(
        createLeave,
        form('2027-03-09', '2027-03-09', { id: request.id }),
      ),
    ]).toEqual(['id_taken', 'id_taken']);
  });

  it('gives an id to only one of two people who send it at once', async () => {
    const people = [await world.hire(), await world.hire()];
    const form = requestForm();
    const replies = await Promise.all(
      people.map(person => person.send(createRequest, form)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('can be cancelled only by its owner, and is then closed', async () => {
    const { me, manager } = await hireTeam(world);
    const colleague = await world.hire({ managerId: manager.id });
    const request = await sendRequest(me);
    expect(await colleague.refusal(getRequest, about(request))).toBe(
      'not_found',
    );
    expect(await manager.refusal(cancelRequest, about(request))).toBe(
      'not_found',
    );
    expect((await me.call(cancelRequest, about(request))).status).toBe(
      'cancelled',
    );
    expect(
      await manager.refusal(decideRequest, deciding(request, 'approved')),
    ).toBe('not_pending');
  });

  it('lets one of two decisions at the same moment win', async () => {
    const { me, manager } = await hireTeam(world);
    const request = await sendRequest(me);
    const replies = await Promise.all([
      manager.send(decideRequest, deciding(request, 'approved')),
      manager.send(decideRequest, deciding(request, 'rejected', 'No')),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await newsFor(me)).toHaveLength(1);
  });
});
