import { getHistory, getToday } from '@lerem/core/api/attendance';
import { api, calls, keptOffline } from '../api';

export const attendanceApi = api.injectEndpoints({
  endpoints: build => ({
    today: build.query({
      queryFn: calls(getToday, () => ({})),
      providesTags: ['Today'],
      ...keptOffline,
    }),
    history: build.query({
      queryFn: calls(getHistory, (month: string) => ({ query: { month } })),
      providesTags: (_days, _error, month) => [{ type: 'History', id: month }],
      ...keptOffline,
    }),
  }),
});

export const { useTodayQuery, useHistoryQuery } = attendanceApi;
