import type { FieldErrors } from '@domain/field-errors';
import { isBlank } from '@domain/text';
import { validateUser } from '@domain/user';
import type { User } from '@/api/generated';

export interface MemberFormValues extends Pick<User, 'name' | 'email' | 'role'> {
  phone: string;
  payrollId: string;
}

/** Without `member`, returns the values of an empty form. */
export function toMemberFormValues(member?: User): MemberFormValues {
  return {
    name: member?.name ?? '',
    email: member?.email ?? '',
    role: member?.role ?? 'worker',
    phone: member?.phone ?? '',
    payrollId: member?.payrollId ?? '',
  };
}

export function validateMemberForm(values: MemberFormValues): FieldErrors {
  return {
    ...validateUser(values),
    email: isBlank(values.email) ? 'Enter their email address.' : undefined,
  };
}
