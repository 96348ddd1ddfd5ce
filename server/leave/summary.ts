import type { LeaveRequest } from '@lerem/core/api/leave';

/** What a notification says of a leave request. */
export function leaveSummary({ typeName, startDate, endDate }: LeaveRequest) {
  return { typeName, startDate, endDate };
}
