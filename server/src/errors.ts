import { hasFieldErrors, type FieldErrors } from './domain/field-errors.ts';

/** An expected refusal. `code` is a stable identifier; `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export class ValidationError extends ApiError {
  constructor(readonly fieldErrors: FieldErrors) {
    super(400, 'invalid_field', Object.values(fieldErrors).find(Boolean) ?? 'Check the form.');
  }
}

export class UnauthenticatedError extends ApiError {
  constructor() {
    super(401, 'unauthenticated', 'Your session has ended. Sign in again.');
  }
}

/** The one answer to an unknown id, another organization's id and a forbidden id. */
export class NotPermittedError extends ApiError {
  constructor() {
    super(403, 'not_permitted', 'not permitted');
  }
}

/** A stale version, or a record that has already left the required state. */
export class ConflictError extends ApiError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class SizeLimitError extends ApiError {
  constructor(message: string) {
    super(413, 'too_large', message);
  }
}

export class BusinessRuleError extends ApiError {
  constructor(code: string, message: string) {
    super(422, code, message);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'rate_limited', message);
  }
}

export function assertValidFields(fieldErrors: FieldErrors): void {
  if (hasFieldErrors(fieldErrors)) throw new ValidationError(fieldErrors);
}

/** Returns `record`, or refuses the request when a lookup found none. */
export function requireRecord<Row>(record: Row | undefined): Row {
  if (record === undefined) throw new NotPermittedError();
  return record;
}
