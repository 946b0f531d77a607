/**
 * Rostering thresholds from the SCHADS Award. They produce warnings only: they are prompts for a
 * coordinator, not an interpretation of the award.
 */
export const SCHADS_THRESHOLDS = {
  minShiftHours: 2,
  maxDailyWorkingHours: 10,
  maxDailySpanHours: 12,
  minRestHours: 10,
  maxWeeklyWorkingHours: 38,
} as const;
