import { requestsApi } from '../redux/endpoints/requests';
import { useRemote } from './useRemote';

/** A request's photo. It never changes, so it is fetched once. */
export function useAttachment(id: string) {
  return useRemote(
    requestsApi.useAttachmentQuery(id, { refetchOnFocus: false }),
  );
}
