import type { Coordinates } from './distance.ts';
import type { FieldErrors } from './field-errors.ts';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from './limits.ts';
import type { LocalDate } from './local-date.ts';
import { validateRequiredText, validateTextLength } from './text.ts';

export interface ClientFields {
  preferredName: string;
  dob: LocalDate;
  address: string;
  suburb?: string;
  legalName?: string;
  ndisNumber?: string;
  lat?: number | null;
  lng?: number | null;
  supportNeeds?: string;
  communication?: string;
  medicalAlerts?: string;
  emergencyContact?: string;
  goals?: string;
}

const DECIMAL = String.raw`([+-]?\d+(?:\.\d+)?)`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^${DECIMAL}°?\s*([NS])?(?:\s*,\s*|\s+)${DECIMAL}°?\s*([EW])?$`,
);

function applyHemisphere(degrees: number, hemisphere: string | undefined): number {
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

/**
 * Parses decimal degrees as map apps copy them: "-33.8688, 151.2093", the same in parentheses, or
 * "33.8688° S, 151.2093° E". Returns null for other text and for a value out of range.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[()]/g, '')
    .trim()
    .toUpperCase();
  const match = COORDINATES_PATTERN.exec(normalizedText);
  if (!match) return null;
  const lat = applyHemisphere(Number(match[1]), match[2]);
  const lng = applyHemisphere(Number(match[3]), match[4]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Removes the separators of a number that is written in groups, such as "430 123 456". */
export function normalizeNdisNumber(text: string): string {
  return text.replace(/[\s-]/g, '');
}

/** A blank NDIS number is valid. */
export function validateNdisNumber(text: string): string | undefined {
  const digits = normalizeNdisNumber(text);
  if (/\D/.test(digits)) return 'An NDIS number has digits only, such as 430 123 456.';
  if (digits === '' || digits.length === 9) return undefined;
  return `An NDIS number has 9 digits. This one has ${digits.length}.`;
}

function validateDateOfBirth(dob: LocalDate, today: LocalDate): string | undefined {
  if (!dob) return 'Choose their date of birth.';
  return dob > today ? "A date of birth can't be in the future." : undefined;
}

export function validateClient(
  client: ClientFields,
  today: LocalDate,
): FieldErrors<keyof ClientFields> {
  const hasLat = typeof client.lat === 'number';
  const hasLng = typeof client.lng === 'number';
  const validateLongText = (text = ''): string | undefined =>
    validateTextLength(text, MAX_LONG_TEXT_LENGTH);
  return {
    preferredName: validateRequiredText(
      client.preferredName,
      MAX_NAME_LENGTH,
      'Enter the name they go by.',
    ),
    dob: validateDateOfBirth(client.dob, today),
    address: validateRequiredText(client.address, MAX_SHORT_TEXT_LENGTH, 'Enter their address.'),
    suburb: validateTextLength(client.suburb ?? '', MAX_NAME_LENGTH),
    legalName: validateTextLength(client.legalName ?? '', MAX_NAME_LENGTH),
    ndisNumber: validateNdisNumber(client.ndisNumber ?? ''),
    lat: hasLng && !hasLat ? 'Enter the latitude too, or clear the longitude.' : undefined,
    lng: hasLat && !hasLng ? 'Enter the longitude too, or clear the latitude.' : undefined,
    supportNeeds: validateLongText(client.supportNeeds),
    communication: validateLongText(client.communication),
    medicalAlerts: validateLongText(client.medicalAlerts),
    emergencyContact: validateLongText(client.emergencyContact),
    goals: validateLongText(client.goals),
  };
}
