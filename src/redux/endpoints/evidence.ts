import { getRequestEvidence } from '@lerem/core/api/corrections';
import { api, calls } from '../api';

export const { useEvidenceQuery } = api.injectEndpoints({
  endpoints: build => ({
    evidence: build.query({
      queryFn: calls(getRequestEvidence, (id: string) => ({ params: { id } })),
      providesTags: ['Requests'],
      keepUnusedDataFor: 0,
    }),
  }),
});
