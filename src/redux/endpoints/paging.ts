/** Spread into an infinite query of a list that the API pages by cursor. */
export const pagedByCursor = {
  infiniteQueryOptions: {
    // Not undefined, which would not survive being kept on the phone.
    initialPageParam: '',
    getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
  },
};

export function atCursor({ pageParam }: { queryArg: void; pageParam: string }) {
  return { query: { cursor: pageParam || undefined } };
}
