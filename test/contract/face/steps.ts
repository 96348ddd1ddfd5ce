import { randomUUID } from 'node:crypto';
import { enrollFace, verifyFace } from '@lerem/core/api/face';
import sharp from 'sharp';
import { portrait } from '../../../dev/portraits/portraits';
import type { Person, World } from '../../support/world';

export async function hireEnrolled(world: World, person: number) {
  const employee = await world.hire();
  await employee.call(enrollFace, { photo: await portrait(person) });
  return employee;
}

export async function sendPhoto(
  employee: Person,
  photo: Buffer,
  punchId: string = randomUUID(),
) {
  const answer = await employee.call(verifyFace, {
    photoForm: { punchId },
    photo,
  });
  return { punchId, ...answer };
}

export function emptyWall(): Promise<Buffer> {
  return sharp({
    create: { width: 480, height: 640, channels: 3, background: 'beige' },
  })
    .jpeg()
    .toBuffer();
}
