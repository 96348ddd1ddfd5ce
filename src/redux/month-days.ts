import { createSelector } from '@reduxjs/toolkit';
import type { Punch } from '@lerem/core/attendance/model';
import { mergePunches, overlayDays } from '@lerem/core/sync/merge';
import { monthOf } from '@lerem/core/time/dates';
import { attendanceApi } from './endpoints/attendance';
import type { StoreState } from './store';

const history = (state: StoreState, month: string) =>
  attendanceApi.endpoints.history.select(month)(state);
const today = (state: StoreState) =>
  attendanceApi.endpoints.today.select()(state);

/** A month's days by the freshest that the phone knows, its own punches included. */
export const selectMonthDays = createSelector(
  [
    (state: StoreState, month: string) => history(state, month).data?.days,
    (state: StoreState) => today(state).data?.days,
    (state: StoreState, month: string) =>
      (today(state).fulfilledTimeStamp ?? 0) >=
      (history(state, month).fulfilledTimeStamp ?? 0),
    (_: StoreState, month: string) => month,
    (_: StoreState, _month: string, local: readonly Punch[]) => local,
  ],
  (stored, recent, recentIsNewer, month, local) => {
    if (!stored) {
      return undefined;
    }
    const known = recentIsNewer
      ? overlayDays(stored, recent ?? [])
      : overlayDays(recent ?? [], stored);
    return mergePunches(known, local).filter(
      day => monthOf(day.date) === month,
    );
  },
);
