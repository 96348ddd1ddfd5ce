import { sql as raw } from 'kysely';
import { statement, type Sql } from '../database/sql';
import type { FaceStore, Reference, Verdict } from './store';

function toBytes(array: Uint8Array | Float32Array): Buffer {
  return Buffer.from(array.buffer, array.byteOffset, array.byteLength);
}

function toReference(
  row: Omit<Reference, 'embedding'> & { embedding: Buffer },
): Reference {
  // Copied, because a Buffer need not start on a float's boundary.
  const { buffer } = new Uint8Array(row.embedding);
  return { ...row, embedding: new Float32Array(buffer) };
}

const anyOf = (ids: string[]) => raw<string>`any(${ids}::uuid[])`;

const readVerdicts = statement<Verdict>(`
  select punch_id as "punchId", score, clear_face as "clearFace", reused
  from private.face_checks
  where employee_id = $1 and punch_id = any((select $2::uuid[])::uuid[])`);

const readFingerprints = statement<{ fingerprint: Buffer | null }>(`
  select fingerprint from private.punch_photos
  where employee_id = $1 and brightness between $2 and $3`);

const addCheck = statement(`
  with verdict as (
    insert into private.face_checks (employee_id, punch_id, score, clear_face, reused, checked_at)
    values ($1, $2, $3, $4, $5, $6)
  )
  insert into private.punch_photos (employee_id, punch_id, created_at, photo, fingerprint, brightness)
  select $1, $2, $6, $7, $8, $9 where $7::bytea is not null`);

export function postgresFaceStore(sql: Sql): FaceStore {
  const references = () =>
    sql
      .selectFrom('private.face_references')
      .select([
        'id',
        'employee_id as employeeId',
        'embedding',
        'model_hash as modelHash',
        'fingerprint',
      ]);
  const allowances = (employeeId: string) =>
    sql
      .selectFrom('private.reenrollments')
      .select('request_id')
      .where('employee_id', '=', employeeId)
      .where('used_at', 'is', null);

  return {
    enrollment: employeeId =>
      sql
        .selectNoFrom(({ exists }) => [
          exists(references().where('employee_id', '=', employeeId))
            .$castTo<boolean>()
            .as('faceEnrolled'),
          exists(allowances(employeeId)).$castTo<boolean>().as('canReenroll'),
        ])
        .executeTakeFirstOrThrow(),

    async allowReenrollment(employeeId, requestId) {
      await sql
        .insertInto('private.reenrollments')
        .values({ request_id: requestId, employee_id: employeeId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },

    async reenrollmentUsed(requestId) {
      const row = await sql
        .selectFrom('private.reenrollments')
        .select('used_at')
        .where('request_id', '=', requestId)
        .executeTakeFirst();
      return Boolean(row?.used_at);
    },

    async spendReenrollment(employeeId, usedAt) {
      await sql
        .updateTable('private.reenrollments')
        .set({ used_at: usedAt })
        .where('request_id', '=', allowances(employeeId).limit(1))
        .execute();
    },

    async reference(employeeId) {
      const row = await references()
        .where('employee_id', '=', employeeId)
        .executeTakeFirst();
      return row ? toReference(row) : null;
    },

    async referencePhoto(employeeId) {
      const row = await sql
        .selectFrom('private.face_references')
        .select('photo')
        .where('employee_id', '=', employeeId)
        .executeTakeFirst();
      return row?.photo ?? null;
    },

    async setReference(
      employeeId,
      { photo, embedding, modelHash, enrolledAt },
    ) {
      const row = {
        id: raw<string>`gen_random_uuid()`,
        photo: toBytes(photo.jpeg),
        fingerprint: toBytes(photo.fingerprint),
        embedding: toBytes(embedding),
        model_hash: modelHash,
        enrolled_at: enrolledAt,
        compared: false,
      };
      await sql
        .insertInto('private.face_references')
        .values({ employee_id: employeeId, ...row })
        .onConflict(conflict => conflict.column('employee_id').doUpdateSet(row))
        .execute();
    },

    async updateEmbedding({ id, employeeId, embedding, modelHash }) {
      await sql
        .updateTable('private.face_references')
        .set({ embedding: toBytes(embedding), model_hash: modelHash })
        .where('employee_id', '=', employeeId)
        .where('id', '=', id)
        .execute();
    },

    verdicts: (employeeId, punchIds) =>
      readVerdicts(sql, [employeeId, punchIds]),

    async addCheck(employeeId, { photo, ...check }) {
      await addCheck(sql, [
        employeeId,
        check.punchId,
        check.score,
        check.clearFace,
        check.reused,
        check.checkedAt,
        photo && toBytes(photo.jpeg),
        photo && toBytes(photo.fingerprint),
        photo?.brightness,
      ]);
    },

    async punchPhoto(employeeId, punchId) {
      const row = await sql
        .selectFrom('private.punch_photos')
        .select('photo')
        .where('employee_id', '=', employeeId)
        .where('punch_id', '=', punchId)
        .executeTakeFirst();
      return row?.photo ?? null;
    },

    async fingerprints(employeeId, { min, max }) {
      const rows = await readFingerprints(sql, [employeeId, min, max]);
      return rows.map(row => row.fingerprint);
    },

    async deletePhotosBefore(instant, limit) {
      const { numAffectedRows } = await raw`
        delete from private.punch_photos
        where (employee_id, punch_id) in (
          select photo.employee_id, photo.punch_id
          from private.punch_photos photo
          where photo.created_at < ${instant}
            and not exists (
              select from punches punch
              where punch.id = photo.punch_id
                and punch.employee_id = photo.employee_id
                and (punch.flags <> '{}' or punch.face_status = 'rejected' or punch.place_fault is not null)
                and not exists (select from punch_reviews where punch_id = punch.id)
                and not exists (select from withdrawn_punches where punch_id = punch.id)
            )
            and not exists (
              select from general_requests request
              where request.employee_id = photo.employee_id
                and request.status = 'pending'
                and (request.correction -> 'setAside' ? photo.punch_id::text
                  or request.correction ->> 'refusedPunchId' = photo.punch_id::text)
            )
          order by photo.created_at
          limit ${limit}
        )`.execute(sql);
      return Number(numAffectedRows);
    },

    async uncompared(limit) {
      const rows = await references()
        .where(raw<boolean>`not compared`)
        .limit(limit)
        .execute();
      return rows.map(toReference);
    },

    async referencesAfter(employeeId, limit) {
      const page = references().orderBy('employee_id').limit(limit);
      const rest = employeeId
        ? page.where('employee_id', '>', employeeId)
        : page;
      return (await rest.execute()).map(toReference);
    },

    async markCompared(compared) {
      await sql
        .updateTable('private.face_references')
        .set({ compared: true })
        .where(raw<boolean>`not compared`)
        .where('id', '=', anyOf(compared.map(({ id }) => id)))
        .execute();
    },

    async addSharedFace([one, other], foundAt) {
      await raw`
        with pair as (
          select employee_id from private.face_references
          where (employee_id, id) in ((${one.employeeId}, ${one.id}), (${other.employeeId}, ${other.id}))
          for share
        )
        insert into private.shared_faces (employee_id, other_employee_id, found_at)
        select one.employee_id, other.employee_id, ${foundAt}
        from pair one join pair other on one.employee_id <> other.employee_id
        on conflict do nothing`.execute(sql);
    },

    async withSharedFace(employeeIds) {
      const rows = await sql
        .selectFrom('private.shared_faces')
        .select('employee_id')
        .distinct()
        .where('employee_id', '=', anyOf(employeeIds))
        .where('accepted_at', 'is', null)
        .execute();
      return rows.map(row => row.employee_id);
    },
  };
}
