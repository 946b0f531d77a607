import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NoteCard } from '@/components/records/NoteCard';
import { ReportCard } from '@/components/records/ReportCard';
import { TimesheetCard } from '@/components/records/TimesheetCard';
import { Badge, Button, CheckRow, DetailRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import type { ShiftView } from '@/lib/sync/overlay';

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
      {timesheet && (
        <Section
          title="Timesheet"
          accessory={
            <Button
              variant="text"
              label="Open queue"
              onPress={() => router.navigate(ROUTES.approvals('timesheets'))}
            />
          }
        >
          <TimesheetCard timesheet={timesheet} />
        </Section>
      )}
    </>
  );
}
