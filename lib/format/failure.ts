import type { RequestFailure } from '@/api/http/request-failure';

/** The API words every 403 as "not permitted", which tells a user nothing. */
export function describeFailure(failure: Pick<RequestFailure, 'status' | 'message'>): string {
  return failure.status === 403 ? "You don't have access to this any more." : failure.message;
}

/** Why the server refused a queue item, with its "not permitted" explained. */
export function describeRefusal(message: string): string {
  return message === 'not permitted'
    ? "Not permitted: you don't have access to this any more. Tell your coordinator before you discard it."
    : message;
}
