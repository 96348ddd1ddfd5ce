import { getAttachment } from '@lerem/core/api/attachments';
import { LANGUAGES } from '@lerem/core/api/fields';
import { listLeave } from '@lerem/core/api/leave';
import { expect } from 'vitest';
import { hireTeam } from '../support/self-service';
import { journey } from './support/journey';

journey.for(LANGUAGES)(
  'shows the manager the receipt of an expense in %s',
  async (language, { company }) => {
    const { me, manager } = await hireTeam(company);
    const mine = await company.open(me, { language });
    const { t } = mine;
    await mine.tap(t('today.tiles.Requests'));
    await mine.tap(t('requests.new'));
    await mine.tap(t('requests.type'));
    await mine.tap(t('requestType.expense'));
    await mine.type(t('requests.titleField'), 'Taxi');
    await mine.tap(t('attachment.add'));
    await mine.tap(t('camera.takePhoto'));
    await mine.see(t('attachment.retake'));
    await mine.tap(t('requestForm.send'));
    await mine.see(t('requestForm.sent'));

    const theirs = await company.open(manager, { language });
    await theirs.tap(t('tabs.Team'));
    await theirs.tap(t('team.approvals'));
    await theirs.tap('Taxi');
    await theirs.tap(t('attachment.open'));
    await theirs.tap(t('attachment.zoomIn'));
    const photo = theirs.page.getByRole('dialog').locator('img');
    await expect
      .poll(() => photo.evaluate(image => image.naturalWidth))
      .toBeGreaterThan(0);
    await theirs.expectAccessible();
  },
);

journey(
  'attaches a note to leave once the camera is allowed',
  async ({ company }) => {
    const { me, manager } = await hireTeam(company);
    const phone = await company.open(me);
    await phone.permit({ camera: 'blocked' });
    await phone.tap('Leave');
    await phone.tap('New leave');
    await phone.tap('Start date');
    await phone.pick('2027-03-04');
    await phone.tap('Add a photo');
    await phone.tap('Open settings');
    await phone.permit({ camera: 'granted' });
    await phone.closeCover();
    await phone.tap('Take photo');
    await phone.tap('Send request');
    await phone.see('Annual, 1 day');

    const [{ attachmentId: id }] = (await me.call(listLeave)).requests;
    expect(
      (await manager.call(getAttachment, { params: { id } })).photo,
    ).toMatch(/^data:image\/jpeg/);
  },
);
