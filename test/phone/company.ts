// A server with one enrolled employee. It has a process of its own, since it
// cannot load under React Native's Jest preset.
import { once } from 'node:events';
import { getTeamLocations } from '@lerem/core/api/team';
import { enroll } from '@lerem/server/face/enroll';
import { freshPortrait, portrait } from '../../dev/portraits/portraits';
import { startWorld } from '../support/world';

const site = { name: 'Head office', lat: 36.19, lng: 44.01, radiusM: 100 };
const world = await startWorld('memory');
world.clock.set(Date.now());
world.app.server.prependListener('request', () => world.clock.set(Date.now()));

const manager = await world.hire({ isManager: true });
const employee = await world.hire({
  managerId: manager.id,
  siteIds: [await world.hr.addSite(site)],
});
await enroll(world.deps, employee.id, await portrait(1));

const answers = {
  code: () => world.inbox.waitForCode(employee.email),
  team: () => manager.call(getTeamLocations),
};
process.on('message', async question =>
  process.send(await answers[question]()),
);
process.send({
  url: world.url,
  email: employee.email,
  site,
  selfie: (await freshPortrait(1)).toString('base64'),
});

await once(process, 'disconnect');
await world.close();
