import { addMinutes, MINUTE_MS, type Instant } from '../../../server/src/domain/instant.ts';
import type { DemoProvider } from './provider.ts';
import { planShift } from './shift-plan.ts';

function roundToMinutes(instant: Instant, stepMinutes: number): Instant {
  const stepMs = stepMinutes * MINUTE_MS;
  return new Date(Math.round(Date.parse(instant) / stepMs) * stepMs).toISOString();
}

/**
 * The shifts that each show one feature. They are relative to the current time, and none of them
 * conflicts with another at any time of day. The weekly roster leaves room for them.
 */
export function planFeaturedShifts({ now, getInstant }: DemoProvider) {
  const roundedNow = roundToMinutes(now, 5);
  return {
    startingSoon: planShift('mia', 'jack', addMinutes(roundedNow, 10), 4),
    inProgress: planShift('sione', 'tane', addMinutes(roundToMinutes(now, 30), -90), 5),
    notClockedIn: planShift('tom', 'george', addMinutes(roundedNow, -20), 3),
    neverClocked: planShift('mia', 'elena', getInstant(-5, '15:30'), 2.5),
    sentBack: planShift('mia', 'priya', getInstant(-3, '09:00'), 6),
    outsideRadius: planShift('arjun', 'omar', getInstant(-2, '10:00'), 4),
    adjusted: planShift('hannah', 'margaret', getInstant(-2, '13:00'), 3),
    withIncident: planShift('kwame', 'wei', getInstant(-1, '08:00'), 4),
    pastSleepover: {
      ...planShift('noah', 'ben', getInstant(-3, '18:00'), 14),
      sleepoverStart: getInstant(-3, '22:00'),
      sleepoverEnd: getInstant(-2, '06:00'),
    },
    cancelled: planShift('mia', 'elena', getInstant(-8, '15:30'), 2.5),
    released: planShift('zoe', 'liam', getInstant(1, '15:00'), 4),
    overnight: planShift('mia', 'sam', getInstant(1, '22:00'), 8),
    sleepover: {
      ...planShift('mia', 'ben', getInstant(5, '18:00'), 14),
      sleepoverStart: getInstant(5, '22:00'),
      sleepoverEnd: getInstant(6, '06:00'),
    },
    requestApproved: {
      ...planShift(null, 'priya', getInstant(3, '09:00'), 6),
      applicants: ['mia' as const],
    },
    competingRequests: {
      ...planShift(null, 'jack', getInstant(4, '16:00'), 4),
      applicants: ['arjun' as const, 'leila' as const],
    },
    requestPending: {
      ...planShift(null, 'elena', getInstant(8, '10:00'), 3),
      applicants: ['mia' as const],
    },
    openTomorrow: planShift(null, 'ruth', getInstant(1, '10:00'), 3),
    openThisWeek: planShift(null, 'elena', getInstant(2, '15:30'), 2.5),
    openNextWeek: planShift(null, 'chloe', getInstant(9, '13:00'), 3),
    openInTwoWeeks: planShift(null, 'sam', getInstant(13, '07:00'), 3),
  };
}

export type FeaturedShifts = ReturnType<typeof planFeaturedShifts>;
