import type { ReportContent } from '@/lib/sync/overlay';

/** Trims the text, and drops a medication detail that the answer "No" has hidden. */
export function normalizeReportValues(values: ReportContent): ReportContent {
  return {
    ...values,
    mealsFluids: values.mealsFluids.trim(),
    medicationDetail: values.medicationGiven ? values.medicationDetail.trim() : '',
    summary: values.summary.trim(),
    handover: values.handover.trim(),
  };
}
