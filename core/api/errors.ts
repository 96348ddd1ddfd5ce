import { z } from 'zod';

/** Every refusal of a whole call, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  invalid_input: 400,
  code_wrong: 400,
  code_expired: 400,
  passkey_refused: 400,
  photo_unreadable: 400,
  unauthorized: 401,
  forbidden: 403,
  own_request: 403,
  correction_with_hr: 403,
  not_found: 404,
  no_profile: 404,
  already_enrolled: 409,
  not_enrolled: 409,
  not_pending: 409,
  id_taken: 409,
  too_large: 413,
  unsupported_type: 415,
  no_clear_face: 422,
  several_faces: 422,
  comment_required: 422,
  date_order: 422,
  range_too_long: 422,
  half_day_not_allowed: 422,
  half_day_range: 422,
  no_working_day: 422,
  leave_overlap: 422,
  insufficient_balance: 422,
  correction_in_future: 422,
  correction_unknown_punch: 422,
  rate_limited: 429,
  code_already_sent: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBody = z.object({ code: z.string(), message: z.string() });
