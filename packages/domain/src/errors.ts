import * as z from 'zod';

/** Every refusal the API gives, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  subscription_required: 402,
  forbidden: 403,
  admin_only: 403,
  not_a_member: 403,
  not_found: 404,
  task_changed: 409,
  id_taken: 409,
  name_taken: 409,
  already_answered: 409,
  last_admin: 409,
  seats_full: 409,
  not_the_buyer: 403,
  nothing_to_renew: 409,
  pack_unavailable: 422,
  member_limit: 409,
  reminded_recently: 409,
  invite_invalid: 410,
  code_invalid: 410,
  body_too_large: 413,
  file_too_large: 413,
  unknown_member: 422,
  unknown_project: 422,
  general_project_stays: 422,
  rate_limited: 429,
  server_error: 500,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
