import type { FieldErrors } from './field-errors.ts';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from './limits.ts';
import { validateRequiredText } from './text.ts';

export interface BroadcastFields {
  title: string;
  body: string;
  /** Undefined addresses everyone. */
  userIds?: string[];
}

export function validateBroadcast({
  title,
  body,
  userIds,
}: BroadcastFields): FieldErrors<keyof BroadcastFields> {
  return {
    title: validateRequiredText(title, MAX_NAME_LENGTH, 'Give the alert a title.'),
    body: validateRequiredText(body, MAX_LONG_TEXT_LENGTH, 'Write your message.'),
    userIds: userIds?.length === 0 ? 'Choose at least one person.' : undefined,
  };
}
