import type { FieldErrors } from './field-errors.ts';
import { MAX_NAME_LENGTH } from './limits.ts';
import { calculateDaysBetween, type LocalDate } from './local-date.ts';
import { validateRequiredText } from './text.ts';

export const CREDENTIAL_TYPES = [
  'worker_screening',
  'first_aid',
  'cpr',
  'working_with_children',
  'driver_licence',
] as const;
export type CredentialType = (typeof CREDENTIAL_TYPES)[number];

export const CREDENTIAL_LABELS: Record<CredentialType, string> = {
  worker_screening: 'NDIS worker screening',
  first_aid: 'First aid',
  cpr: 'CPR',
  working_with_children: 'Working with Children Check',
  driver_licence: 'Driver licence',
};

export const CREDENTIAL_STATUSES = ['valid', 'expiring', 'expired'] as const;
export type CredentialStatus = (typeof CREDENTIAL_STATUSES)[number];

/** A credential is expiring when its `expiryDate` is at most this many days away. */
export const CREDENTIAL_EXPIRING_DAYS = 60;

/** A credential is still valid on its `expiryDate`. */
export function getCredentialStatus(expiryDate: LocalDate, today: LocalDate): CredentialStatus {
  if (expiryDate < today) return 'expired';
  return calculateDaysBetween(today, expiryDate) <= CREDENTIAL_EXPIRING_DAYS ? 'expiring' : 'valid';
}

export function validateCredential(credential: {
  number: string;
  expiryDate: LocalDate;
}): FieldErrors<'number' | 'expiryDate'> {
  return {
    number: validateRequiredText(
      credential.number,
      MAX_NAME_LENGTH,
      'Enter the number on the card or certificate.',
    ),
    expiryDate: credential.expiryDate ? undefined : 'Choose the expiry date.',
  };
}
