import { getCalendar } from '@lerem/core/api/calendar';
import { api, calls, keptOffline } from '../api';

export const calendarApi = api.injectEndpoints({
  endpoints: build => ({
    calendar: build.query({
      queryFn: calls(getCalendar, (month: string) => ({ query: { month } })),
      providesTags: ['Calendar'],
      ...keptOffline,
    }),
  }),
});

export const { useCalendarQuery } = calendarApi;
