import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { MOOD_LABELS, validateReport } from '../domain/report.ts';
import { formatTimeRange } from '../domain/time-format.ts';
import { assertValidFields, BusinessRuleError, ConflictError } from '../errors.ts';
import { requireHeldShift } from '../policies/shifts.ts';
import { findShiftReport, upsertReport } from '../repositories/reports.ts';
import type { Report, SavedReport, SaveReportBody } from '../schemas/reports.ts';
import { diffValues, recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { storeNote } from './notes.ts';

type ReportContent = Omit<Report, 'id'>;

function formatReportAsNote(report: ReportContent, timeZone: string): string {
  const medicationAnswer = report.medicationGiven ? 'Yes' : 'No';
  const sections: [label: string, text: string | undefined][] = [
    ['Tasks completed', report.tasksDone.join('; ')],
    ['Mood', report.mood === null ? '' : MOOD_LABELS[report.mood - 1]],
    ['Meals and fluids', report.mealsFluids],
    ['Medication given', report.medicationGiven === null ? '' : medicationAnswer],
    ['Medication detail', report.medicationDetail],
    ['Summary', report.summary],
    ['For the next worker', report.handover],
    [
      'Wake-ups',
      report.wakeUps
        .map(({ start, end, reason }) =>
          `${formatTimeRange(start, end, timeZone)} ${reason}`.trim(),
        )
        .join('; '),
    ],
  ];
  return [
    report.status === 'draft' ? 'Shift report (draft)' : 'Shift report',
    ...sections.filter(([, text]) => text).map(([label, text]) => `${label}: ${text}`),
  ].join('\n');
}

function storeReport(context: RequestContext, shift: ShiftRow, content: ReportContent): Report {
  const { database, organization } = context;
  if (!shift.clockInAt) {
    throw new BusinessRuleError('not_clocked_in', 'Clock in before you write the report.');
  }
  const draft = findShiftReport(database, organization.id, shift.id);
  if (draft?.status === 'submitted') {
    throw new ConflictError(
      'report_locked',
      'This report has been submitted. Add a note if there is more to say.',
    );
  }
  assertValidFields(validateReport(content, shift));

  const report = { ...content, id: draft?.id ?? createId() };
  upsertReport(database, organization.id, { ...report, clientId: shift.clientId });
  recordAuditEvent(context, {
    action: report.status === 'submitted' ? 'report.submitted' : 'report.saved',
    entityId: report.id,
    ...(draft ? diffValues(draft, report) : { newValues: report }),
  });
  return report;
}

/** Replaces the shift's draft with `body`, and locks it when `body.status` is `submitted`. */
export function saveReport(
  context: RequestContext,
  body: SaveReportBody,
): CreateResult<SavedReport> {
  const { clock, organization, caller } = context;
  const { clientTempId, ...values } = body;
  return createOnce(context, 'saveReport', clientTempId, () => {
    const shift = requireHeldShift(context, values.shiftId);
    const now = clock.now();
    const content = {
      ...values,
      authorId: caller.id,
      updatedAt: now,
      submittedAt: values.status === 'submitted' ? now : null,
    };
    if (shift.workerId === caller.id) {
      return { ...storeReport(context, shift, content), isKeptAsNote: false };
    }

    // The shift's one report belongs to its new worker. The note may exceed a typed note's limit.
    assertValidFields(validateReport({ ...content, status: 'draft' }, shift));
    const noteBody = formatReportAsNote(content, organization.timeZone);
    const note = storeNote(context, shift, { body: noteBody, clientTempId });
    return { ...content, id: note.id, isKeptAsNote: true };
  });
}
