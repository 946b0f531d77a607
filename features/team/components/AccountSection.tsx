import type { ReactElement } from 'react';
import { useResendInvitationMutation, type User } from '@/api/generated';
import { useRosterConfirmation } from '@/components/records/use-roster-confirmation';
import { Button, ListRow, RowGroup, Section } from '@/components/ui';
import { getFirstName } from '@/lib/format/names';
import { describeFutureShifts } from '@/lib/format/shifts';
import { useAction } from '@/lib/hooks/use-action';
import { useToast } from '@/lib/hooks/use-toast';
import { useUpdateMember } from '../use-update-member';

const ROLE_CHANGES = {
  worker: {
    newRole: 'coordinator',
    roleName: 'coordinator',
    effect: "They'll see and manage every client, shift and timesheet, and won't work shifts.",
  },
  coordinator: {
    newRole: 'worker',
    roleName: 'support worker',
    effect: "They'll see only their own shifts and assigned clients.",
  },
} as const;

/** The invitation, role and deactivation of an active team member. */
export function AccountSection({ member }: { member: User }): ReactElement {
  const updateMember = useUpdateMember(member.id);
  const [resendInvitation] = useResendInvitationMutation();
  const { requestConfirmation, confirmationSheet } = useRosterConfirmation();
  const showToast = useToast();
  const firstName = getFirstName(member.name);
  const shiftFilter = { workerId: member.id };
  const { newRole, roleName, effect } = ROLE_CHANGES[member.role];

  const resend = useAction(async () => {
    await resendInvitation({ id: member.id }).unwrap();
    showToast(`Invitation sent to ${member.email}`);
  });

  function confirmRoleChange(): void {
    void requestConfirmation({
      title: `Make ${firstName} a ${roleName}?`,
      confirmLabel: 'Change role',
      shiftFilter,
      describeEffect: (count) => `${describeFutureShifts(count, 'reopened')} ${effect}`,
      async onConfirm() {
        await updateMember({ role: newRole });
        showToast(`${firstName} is now a ${roleName}`);
      },
    });
  }

  function confirmDeactivation(): void {
    void requestConfirmation({
      title: `Deactivate ${member.name}?`,
      confirmLabel: 'Deactivate',
      shiftFilter,
      describeEffect: (count) =>
        `${describeFutureShifts(count, 'reopened')} ${firstName} will be signed out straight away. Their records are kept, and you can reactivate them later.`,
      async onConfirm() {
        await updateMember({ active: false });
        showToast(`${member.name} deactivated`);
      },
    });
  }

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          icon="paper-plane-outline"
          title="Resend invitation"
          onPress={() => resend.run()}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={`Make a ${roleName}`}
          onPress={confirmRoleChange}
        />
      </RowGroup>
      <Button variant="dangerText" label="Deactivate team member" onPress={confirmDeactivation} />
      {confirmationSheet}
    </Section>
  );
}
