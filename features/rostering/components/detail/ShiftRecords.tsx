import type { ReactElement } from 'react';
import { NoteCard } from '@/components/records/NoteCard';
import { ReportCard } from '@/components/records/ReportCard';
import { Badge, CheckRow, DetailRow, RowGroup, Section } from '@/components/ui';
import type { ShiftView } from '@/lib/sync/overlay';
import { TimesheetSection } from './TimesheetSection';

/** The coordinator's instructions, then what the worker recorded. */
export function ShiftRecords({ shift }: { shift: ShiftView }): ReactElement {
  const { tasks, notes, shiftNotes, report, timesheet } = shift;
  return (
    <>
      {notes !== '' && (
        <RowGroup>
          <DetailRow icon="chatbox-ellipses-outline" label="Notes for the worker">
            {notes}
          </DetailRow>
        </RowGroup>
      )}
      {tasks.length > 0 && !report && (
        <Section title="Tasks">
          <RowGroup>
            {tasks.map((task, index) => (
              <CheckRow key={index} label={task} value={false} />
            ))}
          </RowGroup>
        </Section>
      )}
      {shiftNotes.length > 0 && (
        <Section title="Shift notes">
          {shiftNotes.map((note) => (
            <NoteCard key={note.id} note={note} />
          ))}
        </Section>
      )}
      {report && (
        <Section title="Report" accessory={report.status === 'draft' && <Badge label="Draft" />}>
          <ReportCard report={report} tasks={tasks} />
        </Section>
      )}
      {timesheet && <TimesheetSection timesheet={timesheet} workerName={shift.workerName ?? ''} />}
    </>
  );
}
