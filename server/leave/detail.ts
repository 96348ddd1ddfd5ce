import type { LeaveDetail } from '@lerem/core/api/leave';
import { findBalance, sharesOf } from '@lerem/core/leave/balance';
import { rangeOf } from '@lerem/core/leave/quote';
import { yearOf } from '@lerem/core/time/dates';
import { shownTo } from '../approvals/authority';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { balancesOf } from './quote';

export async function leaveDetail(
  stores: Stores,
  viewer: Employee,
  id: string,
): Promise<LeaveDetail> {
  const request = await shownTo(stores, viewer, await stores.leave.byId(id));
  const { employeeId, leaveTypeId, startDate } = request;
  const [balances, teamLeave] = await Promise.all([
    balancesOf(stores, employeeId, yearOf(startDate)),
    viewer.id === employeeId
      ? []
      : stores.leave.takenInTeam(viewer.id, rangeOf(request)),
  ]);
  return {
    ...request,
    balances: sharesOf(request).flatMap(
      ({ year }) => findBalance(balances, leaveTypeId, year) ?? [],
    ),
    othersOff: teamLeave.filter(other => other.employeeId !== employeeId),
  };
}
