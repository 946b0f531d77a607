import { z } from 'zod';
import { validateTextLength } from '../domain/text.ts';
import { isValidTimeZone } from '../domain/time-zone.ts';

// The user-facing message of any check that does not set its own.
z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null) return 'This is required.';
    if (issue.code === 'too_big') return `The most allowed is ${issue.maximum}.`;
    if (issue.code === 'too_small') return `The least allowed is ${issue.minimum}.`;
    if (issue.code === 'invalid_value') return 'Choose one of the options.';
    return 'This is not a valid value.';
  },
});

/** Any string is accepted, so that a malformed id gets the same 403 as an unknown one. */
export const idSchema = z.string().max(100);
export const idParamsSchema = z.object({ id: idSchema });

export const clientTempIdSchema = z.string().min(1).max(100);

// Years stay at four digits after any offset or date arithmetic, which keeps string order valid.
function isSupportedYear(value: string): boolean {
  return value >= '1900' && value < '3000';
}

/** ISO 8601 with any offset on input; normalised to UTC. */
export const instantSchema = z
  .string()
  // ISO 8601 allows a time without seconds, which the datetime check refuses.
  .overwrite((value) => value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(z.iso.datetime({ offset: true, error: 'Enter a valid date and time.' }))
  .refine(isSupportedYear, 'Enter a valid date and time.')
  .transform((value) => new Date(value).toISOString());

export const localDateSchema = z.iso
  .date('Enter a valid date.')
  .refine(isSupportedYear, 'Enter a valid date.');

export const localTimeSchema = z.iso.time({ precision: -1, error: 'Enter a valid time.' });

/** An instant in a response. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter a valid email address.'));

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isValidTimeZone, 'Enter an IANA time zone, such as Australia/Sydney.');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Trimmed text of at most `maxLength` code points, which may be empty. */
export function limitedText(maxLength: number, typeMessage?: string): z.ZodString {
  return z
    .string(typeMessage)
    .trim()
    .superRefine((text, context) => {
      const message = validateTextLength(text, maxLength);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .meta({ maxLength });
}

export function requiredText(maxLength: number, blankMessage: string): z.ZodString {
  return limitedText(maxLength, blankMessage).min(1, blankMessage).meta({ maxLength });
}

export const emptyResponseSchema = z.object({}).meta({ id: 'EmptyResponse' });
export type EmptyResponse = z.infer<typeof emptyResponseSchema>;

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });

/** Monday is 1 and Sunday is 7. */
export const weekdaySchema = z.number().int().min(1).max(7);
