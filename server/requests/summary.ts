import type { GeneralRequest } from '@lerem/core/api/requests';

/** What a notification says of a general request. */
export function requestSummary({ type, title, forDate }: GeneralRequest) {
  return { type, title, forDate };
}
