import type { FieldErrors } from './field-errors.ts';
import { MAX_NOTE_LENGTH } from './limits.ts';
import { validateRequiredText } from './text.ts';

export function validateNote({ body }: { body: string }): FieldErrors<'body'> {
  return { body: validateRequiredText(body, MAX_NOTE_LENGTH, 'Write your note first.') };
}
