import type { ReactElement } from 'react';
import { NoteCard } from '@/components/records/NoteCard';
import { ReportCard } from '@/components/records/ReportCard';
import { SyncBadge } from '@/components/records/SyncBadge';
import { TimesheetCard } from '@/components/records/TimesheetCard';
import { Section } from '@/components/ui';
import type { ShiftView } from '@/lib/sync/overlay';
import { ClockTimes } from './ClockTimes';

/** What the worker has recorded on the shift, in the order in which it is made. */
export function ShiftRecords({ shift }: { shift: ShiftView }): ReactElement {
  return (
    <>
      {shift.shiftNotes.length > 0 && (
        <Section title="Notes">
          {shift.shiftNotes.map((note) => (
            <NoteCard key={note.clientTempId} note={note} />
          ))}
        </Section>
      )}
      <ClockTimes shift={shift} />
      {shift.report?.status === 'submitted' && (
        <Section title="Shift report" accessory={<SyncBadge status={shift.reportItem?.status} />}>
          <ReportCard report={shift.report} tasks={shift.tasks} />
        </Section>
      )}
      {shift.timesheet && (
        <Section title="Your timesheet">
          <TimesheetCard timesheet={shift.timesheet} />
        </Section>
      )}
    </>
  );
}
