import { useRemote } from './useRemote';

type PagedQuery<Page> = Parameters<typeof useRemote<{ pages: Page[] }>>[0] & {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
};

/** An infinite query as a `List` needs it. */
export function usePages<Page>(query: PagedQuery<Page>) {
  const remote = useRemote(query);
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
