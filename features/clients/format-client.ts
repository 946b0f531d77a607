import type { LocalDate } from '@domain/local-date';
import { normalizeSearchText } from '@domain/text';
import dayjs from 'dayjs';
import type { Client } from '@/api/generated';
import { formatDate } from '@/lib/format/dates';

/** "4 March 1998" */
export function formatDateOfBirth(dob: LocalDate): string {
  return formatDate(dob, 'D MMMM YYYY');
}

/** "Born 4 March 1998 (28)" */
export function formatBirthAndAge(dob: LocalDate, today: LocalDate): string {
  return `Born ${formatDateOfBirth(dob)} (${dayjs.utc(today).diff(dayjs.utc(dob), 'year')})`;
}

/** Appends `suburb` unless `address` already names it. */
export function formatAddress({ address, suburb }: Pick<Client, 'address' | 'suburb'>): string {
  const hasSuburb = normalizeSearchText(address).includes(normalizeSearchText(suburb));
  return hasSuburb ? address : `${address}, ${suburb}`;
}

/** "-33.8688, 151.2093" at full precision, or '' without coordinates. */
export function formatCoordinates({ lat, lng }: Pick<Client, 'lat' | 'lng'>): string {
  return lat === null || lng === null ? '' : `${lat}, ${lng}`;
}
