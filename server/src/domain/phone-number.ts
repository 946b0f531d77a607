import { isBlank } from './text.ts';

// 6 digits admits an Australian "13" number; 15 is the E.164 maximum.
const PHONE_NUMBER_PATTERN = /^\+?\d{6,15}$/;
const MAX_FORMATTED_LENGTH = 30;

/** Accepts a blank value, or a dialable number with any of the usual separators. */
export function validatePhoneNumber(text: string | null | undefined): string | undefined {
  if (!text || isBlank(text)) return undefined;
  const isDialable = PHONE_NUMBER_PATTERN.test(text.replace(/[\s().-]/g, ''));
  return isDialable && text.trim().length <= MAX_FORMATTED_LENGTH
    ? undefined
    : 'Enter a phone number, such as 0491 570 156.';
}
