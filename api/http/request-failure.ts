/** Why a request did not succeed. `message` and `fieldErrors` are shown to the user. */
export interface RequestFailure {
  /** `unreachable` covers no reply, a timeout and a reply that is not the API's. */
  kind: 'unreachable' | 'server_error' | 'refused';
  message: string;
  status?: number;
  code?: string;
  fieldErrors?: Record<string, string>;
}

export const UNREACHABLE_FAILURE: RequestFailure = {
  kind: 'unreachable',
  message: "We couldn't reach Alongside. Check your connection and try again.",
};

/** Narrows what a rejected request or a failed save threw. */
export function toRequestFailure(error: unknown): RequestFailure {
  if (typeof error === 'object' && error !== null && 'kind' in error)
    return error as RequestFailure;
  console.error(error);
  return { kind: 'server_error', message: 'Something went wrong. Try again.' };
}
