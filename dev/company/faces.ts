import { toIso } from '@lerem/core/time/units';
import { enroll } from '@lerem/server/face/enroll';
import { portrait } from '../portraits/portraits';
import { periodOf, type Demo, type Member } from './demo';
import { paperPhoto } from './documents';

const EMBEDDING_SIZE = 512;

export async function enrollMember(demo: Demo, { person, employee }: Member) {
  const firstDay = Date.parse(periodOf(demo).from);
  if (person.portrait) {
    const photo = await portrait(person.portrait, 2);
    return enroll({ ...demo, now: () => firstDay }, employee.id, photo);
  }
  // There are more colleagues than drawn faces. These match nobody.
  const { photo } = await demo.faceMatcher.readPunch(
    await paperPhoto('No portrait', []),
  );
  await demo.db.faces.setReference(employee.id, {
    photo,
    embedding: Float32Array.from(
      { length: EMBEDDING_SIZE },
      () => (Math.random() < 0.5 ? -1 : 1) / Math.sqrt(EMBEDDING_SIZE),
    ),
    modelHash: demo.faceMatcher.modelHash,
    enrolledAt: toIso(firstDay),
  });
}
