import type { RequestStatus } from '@lerem/core/api/decisions';
import { proposalStatus } from '@lerem/core/attendance/correction';
import type { Punch } from '@lerem/core/attendance/model';
import { toIso } from '@lerem/core/time/units';
import { jsonRows } from '../database/json';
import type { NewPunch, StoredPunch } from './store';

export interface PunchRow extends Omit<Punch, 'syncStatus' | 'proposal'> {
  employeeId: string;
  receivedAt: string;
  lat: number | null;
  lng: number;
  accuracyM: number;
  requestId: string | null;
  proposedAt: string;
  requestStatus: RequestStatus;
}

/** SQL for a JSON array of `PunchRow`s from the punches `p`. */
export function punchRows(from: string): string {
  return jsonRows(`
    select p.id, p.employee_id as "employeeId", p.kind,
      p.device_time as "deviceTime", p.timezone, p.date,
      p.lat, p.lng, p.accuracy_m as "accuracyM", p.site_id as "siteId",
      p.face_status as "faceStatus", p.place_fault as "placeFault",
      p.created_offline as "createdOffline", p.received_at as "receivedAt",
      p.flags, p.request_id as "requestId", p.proposed_at as "proposedAt",
      (select status from general_requests where id = p.request_id) as "requestStatus",
      (select outcome from punch_reviews where punch_id = p.id) as review,
      (select true from withdrawn_punches where punch_id = p.id) is true as withdrawn
    from ${from}`);
}

/** Oldest first. A sort costs PostgreSQL more to set up than it takes here. */
export function fromRows(rows: PunchRow[]): StoredPunch[] {
  return rows
    .map(fromRow)
    .sort((a, b) => (a.punch.deviceTime < b.punch.deviceTime ? -1 : 1));
}

function fromRow(row: PunchRow): StoredPunch {
  const { employeeId, lat, lng, accuracyM, requestId, proposedAt } = row;
  return {
    employeeId,
    place: lat === null ? null : { lat, lng, accuracyM },
    punch: {
      id: row.id,
      kind: row.kind,
      deviceTime: toIso(row.deviceTime),
      timezone: row.timezone,
      date: row.date,
      siteId: row.siteId,
      faceStatus: row.faceStatus,
      syncStatus: row.placeFault ? 'failed' : 'synced',
      placeFault: row.placeFault,
      createdOffline: row.createdOffline,
      receivedAt: toIso(row.receivedAt),
      flags: row.flags,
      proposal: requestId
        ? {
            requestId,
            proposedAt: toIso(proposedAt),
            status: proposalStatus(row.requestStatus),
          }
        : null,
      review: row.review,
      withdrawn: row.withdrawn,
    },
  };
}

export function toRow({ employeeId, punch, place, evidence }: NewPunch) {
  return {
    id: punch.id,
    employee_id: employeeId,
    kind: punch.kind,
    device_time: punch.deviceTime,
    timezone: punch.timezone,
    date: punch.date,
    lat: place?.lat,
    lng: place?.lng,
    accuracy_m: place?.accuracyM,
    site_id: punch.siteId,
    face_status: punch.faceStatus,
    place_fault: punch.placeFault,
    created_offline: punch.createdOffline,
    received_at: punch.receivedAt,
    flags: punch.flags,
    evidence,
    request_id: punch.proposal?.requestId,
    proposed_at: punch.proposal?.proposedAt,
  };
}
