import { useState, type ReactElement } from 'react';
import {
  useCreateAssignmentMutation,
  useEndAssignmentMutation,
  type Assignment,
} from '@/api/generated';
import { PersonPickerSheet } from '@/components/forms';
import { Button, ListRow, RowGroup, Section } from '@/components/ui';
import { describeFutureShifts } from '@/lib/format/shifts';
import { useAction } from '@/lib/hooks/use-action';
import { useToast } from '@/lib/hooks/use-toast';
import { AssignmentRow } from './AssignmentRow';
import { useRosterConfirmation } from './use-roster-confirmation';

interface AssignmentsSectionProps {
  /** The side that is listed: a client's profile lists workers, and a worker's lists clients. */
  listedKind: 'worker' | 'client';
  /** The id of the person on the other side. */
  ownerId: string;
  assignments: Assignment[];
  canAssign: boolean;
}

export function AssignmentsSection({
  listedKind,
  ownerId,
  assignments,
  canAssign,
}: AssignmentsSectionProps): ReactElement {
  const [createAssignment] = useCreateAssignmentMutation();
  const [endAssignment] = useEndAssignmentMutation();
  const { requestConfirmation, confirmationSheet } = useRosterConfirmation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showToast = useToast();

  const assignPerson = useAction(async (personId: string) => {
    const body =
      listedKind === 'worker'
        ? { workerId: personId, clientId: ownerId }
        : { workerId: ownerId, clientId: personId };
    const { workerName, clientName } = await createAssignment({ body }).unwrap();
    showToast(`${workerName} assigned to ${clientName}`);
  });

  function confirmEnd({ workerId, workerName, clientId, clientName }: Assignment): void {
    void requestConfirmation({
      title: 'End this assignment?',
      confirmLabel: 'End assignment',
      shiftFilter: { workerId, clientId },
      describeEffect: (count) =>
        `${describeFutureShifts(count, 'reopened')} ${clientName} leaves ${workerName}'s client list now. The profile still opens from a past shift for 30 days.`,
      async onConfirm() {
        await endAssignment({ body: { workerId, clientId } }).unwrap();
        showToast('Assignment ended');
      },
    });
  }

  return (
    <Section
      title={`Assigned ${listedKind}s`}
      accessory={
        canAssign && (
          <Button
            variant="text"
            label={`Assign a ${listedKind}`}
            isBusy={assignPerson.isRunning}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      <RowGroup>
        {assignments.length === 0 && (
          <ListRow
            icon="people-outline"
            tone="neutral"
            title={`No ${listedKind}s assigned`}
            subtitle="A worker sees a client's profile only once assigned."
          />
        )}
        {assignments.map((assignment) => (
          <AssignmentRow
            key={`${assignment.workerId}:${assignment.clientId}`}
            assignment={assignment}
            listedKind={listedKind}
            onEnd={() => confirmEnd(assignment)}
          />
        ))}
      </RowGroup>
      {isPickerOpen && (
        <PersonPickerSheet
          kind={listedKind}
          onSelect={(person) => person && assignPerson.run(person.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {confirmationSheet}
    </Section>
  );
}
