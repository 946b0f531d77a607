import { z } from 'zod';
import { END_OF_DAY } from '../domain/availability.ts';
import { localTimeSchema, weekdaySchema } from './fields.ts';

const unavailablePeriodSchema = z
  .object({
    weekday: weekdaySchema,
    startTime: localTimeSchema,
    endTime: z
      .string()
      .refine(
        (time) => time === END_OF_DAY || localTimeSchema.safeParse(time).success,
        'Enter a valid time.',
      )
      .describe('Local HH:mm, or 24:00 for the end of the day'),
  })
  .meta({ id: 'UnavailablePeriod' });

export const availabilitySchema = z
  .object({
    periods: z.array(unavailablePeriodSchema).describe('The weekly times that cannot be worked'),
  })
  .meta({ id: 'Availability' });
export type Availability = z.infer<typeof availabilitySchema>;
