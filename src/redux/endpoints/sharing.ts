import { getSharing } from '@lerem/core/api/attendance';
import { api, calls } from '../api';

export const { useSharingQuery } = api.injectEndpoints({
  endpoints: build => ({
    sharing: build.query({
      queryFn: calls(getSharing, (date: string) => ({ query: { date } })),
      providesTags: ['Sharing'],
    }),
  }),
});
