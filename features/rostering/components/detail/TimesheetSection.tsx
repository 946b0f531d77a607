import { useState, type ReactElement } from 'react';
import type { Timesheet } from '@/api/generated';
import { createTimesheetDecision, type Decision } from '@/components/records/decisions/decisions';
import { DecisionSheet } from '@/components/records/decisions/DecisionSheet';
import { TimesheetCard } from '@/components/records/TimesheetCard';
import { Button, Row, Section } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';

interface TimesheetSectionProps {
  timesheet: Timesheet;
  workerName: string;
}

export function TimesheetSection({ timesheet, workerName }: TimesheetSectionProps): ReactElement {
  const timeZone = useTimeZone();
  const [openDecision, setOpenDecision] = useState<Decision | null>(null);

  function openDecisionSheet(outcome: 'approved' | 'rejected'): void {
    setOpenDecision(createTimesheetDecision({ ...timesheet, workerName }, outcome, timeZone));
  }

  return (
    <Section title="Timesheet">
      <TimesheetCard timesheet={timesheet} />
      {timesheet.status !== 'draft' && (
        <Row>
          <Button
            fill
            size="small"
            variant="secondary"
            label="Send back"
            onPress={() => openDecisionSheet('rejected')}
          />
          {timesheet.status === 'submitted' && (
            <Button
              fill
              size="small"
              label="Approve"
              onPress={() => openDecisionSheet('approved')}
            />
          )}
        </Row>
      )}
      {openDecision && (
        <DecisionSheet decision={openDecision} onClose={() => setOpenDecision(null)} />
      )}
    </Section>
  );
}
