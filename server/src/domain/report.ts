import type { FieldErrors } from './field-errors.ts';
import { MAX_LONG_TEXT_LENGTH } from './limits.ts';
import {
  calculateDurationMinutes,
  calculateSharedMinutes,
  getSleepoverPeriod,
  type Period,
  type SleepoverTimes,
} from './period.ts';
import { validateRequiredText, validateTextLength } from './text.ts';

export const MAX_WAKE_UPS = 50;

/** The labels of moods 1 to 5. */
export const MOOD_LABELS = ['Very low', 'Low', 'Okay', 'Good', 'Great'];

interface WakeUp extends Period {
  reason: string;
}

export interface ReportValues {
  status: 'draft' | 'submitted';
  mood: number | null;
  mealsFluids: string;
  medicationGiven: boolean | null;
  medicationDetail: string;
  summary: string;
  handover: string;
  wakeUps: WakeUp[];
}

/** Returns the message for the first fault of the times. `others` are the report's other wake-ups. */
export function validateWakeUpTimes(
  wakeUp: Period,
  others: Period[],
  sleepover: Period | null,
): string | undefined {
  if (calculateDurationMinutes(wakeUp) <= 0) return 'A wake-up must end after it starts.';
  if (sleepover && calculateSharedMinutes(wakeUp, sleepover) === 0) {
    return 'A wake-up must be during the sleepover. Check its times.';
  }
  return others.some((other) => calculateSharedMinutes(wakeUp, other) > 0)
    ? 'Two wake-ups overlap. Check their times.'
    : undefined;
}

export function validateWakeUpReason(reason: string): string | undefined {
  return validateRequiredText(reason, MAX_LONG_TEXT_LENGTH, 'Say why you were woken.');
}

function validateWakeUp(
  wakeUp: WakeUp,
  others: WakeUp[],
  shift: SleepoverTimes,
): string | undefined {
  return (
    validateWakeUpTimes(wakeUp, others, getSleepoverPeriod(shift)) ??
    validateWakeUpReason(wakeUp.reason)
  );
}

function validateText(text: string, blankMessage?: string): string | undefined {
  return blankMessage
    ? validateRequiredText(text, MAX_LONG_TEXT_LENGTH, blankMessage)
    : validateTextLength(text, MAX_LONG_TEXT_LENGTH);
}

/** A draft may be partial, so only its limits are checked. */
export function validateReport(
  report: ReportValues,
  shift: SleepoverTimes,
): FieldErrors<keyof ReportValues> {
  const { mood, medicationGiven, wakeUps } = report;
  const isSubmitted = report.status === 'submitted';
  const isMoodValid = mood === null ? !isSubmitted : MOOD_LABELS[mood - 1] !== undefined;
  return {
    mood: isMoodValid ? undefined : 'Choose a mood from 1 to 5.',
    mealsFluids: validateText(report.mealsFluids),
    medicationGiven:
      isSubmitted && medicationGiven === null ? 'Say whether medication was given.' : undefined,
    medicationDetail: validateText(
      report.medicationDetail,
      isSubmitted && medicationGiven ? 'Add the medication, dose and time.' : undefined,
    ),
    summary: validateText(
      report.summary,
      isSubmitted ? 'Write a summary of the shift.' : undefined,
    ),
    handover: validateText(report.handover),
    wakeUps: isSubmitted
      ? wakeUps
          .map((wakeUp, index) => validateWakeUp(wakeUp, wakeUps.slice(0, index), shift))
          .find(Boolean)
      : undefined,
  };
}
