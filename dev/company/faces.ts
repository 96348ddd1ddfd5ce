import { toIso } from '@lerem/core/time/units';
import { enroll } from '@lerem/server/face/enroll';
import { portrait } from '../portraits/portraits';
import { periodOf, type Demo, type Member } from './demo';
import { paperPhoto } from './documents';

const EMBEDDING_SIZE = 512;

/** There are more colleagues than drawn faces. The rest get one that matches nobody. */
export async function enrollAll(demo: Demo, members: Member[]) {
  const { faceMatcher } = demo;
  const firstDay = Date.parse(periodOf(demo).from);
  const blank = await faceMatcher.readPunch(
    await paperPhoto('No portrait', []),
  );

  for (const { person, employee } of members) {
    if (person.portrait) {
      const photo = await portrait(person.portrait, 2);
      await enroll({ ...demo, now: () => firstDay }, employee.id, photo);
    } else {
      await demo.db.faces.setReference(employee.id, {
        photo: blank.photo,
        embedding: randomEmbedding(),
        modelHash: faceMatcher.modelHash,
        enrolledAt: toIso(firstDay),
      });
    }
  }
}

function randomEmbedding(): Float32Array {
  return Float32Array.from(
    { length: EMBEDDING_SIZE },
    () => (Math.random() < 0.5 ? -1 : 1) / Math.sqrt(EMBEDDING_SIZE),
  );
}
