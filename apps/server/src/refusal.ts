import { type ErrorCode, LIMITS } from '@baton/domain';

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  unauthenticated: 'Sign in first.',
  subscription_required: 'Subscription required — ask your administrator.',
  forbidden: 'You are not allowed to do this.',
  admin_only: 'Only an administrator can do this.',
  not_a_member: 'You are not a member of this company.',
  not_found: 'This does not exist, or no longer does.',
  task_changed: 'The task was updated elsewhere.',
  id_taken: 'Another record already has this id.',
  name_taken: 'Another project already has this name.',
  already_answered: 'This question has already been answered.',
  last_admin: 'Make someone else an administrator first.',
  seats_full: 'Every seat is taken. The administrators have been told.',
  not_the_buyer: 'Only the administrator who bought the plan can change it.',
  nothing_to_renew: 'The company has no paid plan.',
  pack_unavailable: 'No pack of that size fits the company.',
  member_limit: `A company has at most ${LIMITS.members} members.`,
  reminded_recently: 'A reminder about this task was sent a short while ago.',
  invite_invalid: 'This invite is no longer valid.',
  code_invalid: 'This code is no longer valid.',
  body_too_large: `A request body is at most ${LIMITS.jsonBodyBytes} bytes.`,
  unknown_member: 'That person is not a member of this company.',
  unknown_project: 'That project is not in this company.',
  general_project_stays: 'The General project cannot be archived.',
  rate_limited: 'Too many requests. Try again in a minute.',
  server_error: 'Something went wrong on the server.',
  storage_full: 'The server has run out of disk space.',
};

/** Throw it anywhere in a request: the write rolls back and the client gets `{ code, message }`. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message = MESSAGES[code] ?? code,
    /** Further fields of the answer's body. */
    readonly details: object = {},
  ) {
    super(message);
  }
}
