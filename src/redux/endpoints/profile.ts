import { listPasskeys, removePasskey } from '@lerem/core/api/passkeys';
import { addPasskey } from '../../services/session/passkeys';
import { api, calls, runs } from '../api';

export const profileApi = api.injectEndpoints({
  endpoints: build => ({
    /** The session keeps the profile; this lets a tag refresh it. */
    profile: build.query({
      queryFn: runs(async account => {
        await account.refreshProfile();
        return null;
      }),
      providesTags: ['Profile'],
    }),
    passkeys: build.query({
      queryFn: runs(
        async ({ client }) => (await client.call(listPasskeys, {})).passkeys,
      ),
      providesTags: ['Passkeys'],
    }),
    addPasskey: build.mutation({
      queryFn: runs(addPasskey),
      invalidatesTags: ['Passkeys'],
    }),
    removePasskey: build.mutation({
      queryFn: calls(removePasskey, (id: string) => ({ params: { id } })),
      invalidatesTags: ['Passkeys'],
    }),
  }),
});

export const {
  usePasskeysQuery,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
} = profileApi;
