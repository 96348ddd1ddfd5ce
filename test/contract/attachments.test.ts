import { randomUUID } from 'node:crypto';
import { getAttachment, uploadAttachment } from '@lerem/core/api/attachments';
import { createRequest } from '@lerem/core/api/requests';
import { DAY, HOUR } from '@lerem/core/time/units';
import { attachmentJobs } from '@lerem/server/attachments/jobs';
import { MAX_UPLOADS_A_DAY } from '@lerem/server/attachments/service';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import type { Client } from '../support/client';
import { describeContract } from '../support/contract';
import {
  about,
  hireTeam,
  requestForm,
  sendRequest,
} from '../support/self-service';

const paper = (width = 60, height = 80) =>
  sharp({ create: { width, height, channels: 3, background: 'ivory' } }).jpeg();

const form = async (image = paper(), id = randomUUID()) => ({
  photoForm: { id },
  photo: await image.toBuffer(),
});

const upload = async (person: Client, ...parts: Parameters<typeof form>) =>
  person.call(uploadAttachment, await form(...parts));

async function fetched(person: Client, attachment: { id: string }) {
  const { photo } = await person.call(getAttachment, about(attachment));
  return sharp(Buffer.from(photo.split(',')[1], 'base64')).metadata();
}

describeContract('attachments', world => {
  it('shows a photo to its owner, and to the manager once a request carries it', async () => {
    const { me, manager, ask } = await hireTeam(world);
    const colleague = await world.hire({
      managerId: manager.id,
      isManager: true,
    });
    const note = await upload(me);
    expect(await fetched(me, note)).toMatchObject({ width: 60 });
    expect(await manager.refusal(getAttachment, about(note))).toBe('not_found');

    const request = await ask('2027-03-14', '2027-03-14', {
      attachmentId: note.id,
    });
    expect(request.attachmentId).toBe(note.id);
    expect(await fetched(manager, note)).toMatchObject({ width: 60 });
    expect(await colleague.refusal(getAttachment, about(note))).toBe(
      'not_found',
    );
  });

  it('stores it upright, bounded and without its metadata', async () => {
    const me = await world.hire();
    const stored = await fetched(
      me,
      await upload(me, paper(3200, 1600).withMetadata({ orientation: 6 })),
    );
    expect(stored).toMatchObject({ width: 800, height: 1600 });
    expect(stored.exif).toBeUndefined();
  });

  it('refuses a file that is not a photo', async () => {
    const me = await world.hire();
    const sent = { ...(await form()), photo: Buffer.from('<svg/>') };
    expect(await me.refusal(uploadAttachment, sent)).toBe('photo_unreadable');
  });

  it('keeps the first photo of an id, whoever sends another', async () => {
    const [me, other] = [await world.hire(), await world.hire()];
    const receipt = await upload(me);
    await upload(me, paper(90), receipt.id);
    expect(
      await other.refusal(uploadAttachment, await form(paper(90), receipt.id)),
    ).toBe('id_taken');
    expect(await fetched(me, receipt)).toMatchObject({ width: 60 });
  });

  it("goes only on its owner's leave and expense requests", async () => {
    const [me, other] = [await world.hire(), await world.hire()];
    const { id: attachmentId } = await upload(me);
    expect(
      await other.refusal(
        createRequest,
        requestForm({ type: 'expense', attachmentId }),
      ),
    ).toBe('not_found');
    expect(
      await me.refusal(
        createRequest,
        requestForm({ type: 'other', attachmentId }),
      ),
    ).toBe('invalid_input');
  });

  it('deletes a photo that no request claimed within a day', async () => {
    const me = await world.hire();
    const [orphan, claimed] = [await upload(me), await upload(me)];
    await sendRequest(me, { type: 'expense', attachmentId: claimed.id });
    world.clock.advance(DAY + HOUR);
    const recent = await upload(me);
    await Promise.all(attachmentJobs.map(job => job.run(world.deps)));

    const replies = await Promise.all(
      [orphan, claimed, recent].map(photo =>
        me.send(getAttachment, about(photo)),
      ),
    );
    expect(replies.map(({ status }) => status)).toEqual([404, 200, 200]);
  });

  it('limits how many one employee uploads in a day', async () => {
    const me = await world.hire();
    const replies = await Promise.all(
      Array.from({ length: MAX_UPLOADS_A_DAY + 2 }, async () =>
        me.send(uploadAttachment, await form()),
      ),
    );
    expect(replies.flatMap(({ code }) => code ?? [])).toEqual([
      'rate_limited',
      'rate_limited',
    ]);
    const { headers } = await me.send(uploadAttachment, await form());
    expect(headers.get('retry-after')).toBe('86400');
    world.clock.advance(DAY);
    expect((await me.send(uploadAttachment, await form())).status).toBe(200);
  });
});
