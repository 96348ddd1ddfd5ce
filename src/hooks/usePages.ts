import { useRemote } from './useRemote';

type PagedQuery<Page> = Parameters<typeof useRemote>[0] & {
  currentData?: { pages: Page[] };
  hasNextPage: boolean;
  fetchNextPage(): unknown;
};

/** An infinite query as a `List` needs it. */
export function usePages<Page>(query: PagedQuery<Page>) {
  const remote = useRemote<{ pages: Page[] }>(query);
  return {
    remote,
    pages: remote.data?.pages ?? [],
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
