import {
  getMemberMonth,
  getMemberToday,
  getTeamBoard,
  getTeamLocations,
} from '@lerem/core/api/team';
import { api, calls } from '../api';

export const teamApi = api.injectEndpoints({
  endpoints: build => ({
    teamBoard: build.query({
      queryFn: calls(getTeamBoard, () => ({})),
      providesTags: ['Team'],
    }),
    teamLocations: build.query({
      queryFn: calls(getTeamLocations, () => ({})),
      providesTags: ['Team'],
    }),
    memberToday: build.query({
      queryFn: calls(getMemberToday, (id: string) => ({ params: { id } })),
      providesTags: ['Team'],
    }),
    memberMonth: build.query({
      queryFn: calls(
        getMemberMonth,
        ({ id, month }: { id: string; month: string }) => ({
          params: { id },
          query: { month },
        }),
      ),
      providesTags: ['Team'],
    }),
  }),
});
