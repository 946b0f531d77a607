import type { FieldErrors } from './field-errors.ts';
import { MAX_NAME_LENGTH } from './limits.ts';
import { validatePhoneNumber } from './phone-number.ts';
import { validateRequiredText, validateTextLength } from './text.ts';

export interface UserFields {
  name: string;
  phone?: string | null;
  payrollId?: string | null;
}

export function validateUser({
  name,
  phone,
  payrollId,
}: UserFields): FieldErrors<keyof UserFields> {
  return {
    name: validateRequiredText(name, MAX_NAME_LENGTH, 'Enter their name.'),
    phone: validatePhoneNumber(phone),
    payrollId: validateTextLength(payrollId ?? '', MAX_NAME_LENGTH),
  };
}
