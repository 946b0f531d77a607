import type { FieldErrors } from './field-errors.ts';
import { MAX_NAME_LENGTH } from './limits.ts';
import { validatePhoneNumber } from './phone-number.ts';
import { validateRequiredText } from './text.ts';

const MIN_CLOCK_RADIUS_M = 10;
const MAX_CLOCK_RADIUS_M = 50_000;

export interface OrganizationFields {
  name: string;
  clockRadiusM: number;
  onCallPhone: string | null;
}

export function validateOrganization({
  name,
  clockRadiusM,
  onCallPhone,
}: OrganizationFields): FieldErrors<keyof OrganizationFields> {
  const isRadiusValid =
    Number.isInteger(clockRadiusM) &&
    clockRadiusM >= MIN_CLOCK_RADIUS_M &&
    clockRadiusM <= MAX_CLOCK_RADIUS_M;
  return {
    name: validateRequiredText(name, MAX_NAME_LENGTH, "Enter your organisation's name."),
    clockRadiusM: isRadiusValid
      ? undefined
      : `Enter a whole number of metres from ${MIN_CLOCK_RADIUS_M} to ${MAX_CLOCK_RADIUS_M.toLocaleString('en-AU')}.`,
    onCallPhone: validatePhoneNumber(onCallPhone),
  };
}
