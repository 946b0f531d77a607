import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { User } from '@/api/generated';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { AssignmentsSection } from '@/components/records/AssignmentsSection';
import { CallButton } from '@/components/records/CallButton';
import { ProfileHeading } from '@/components/records/ProfileHeading';
import { Avatar, Button, ListRow, RowGroup } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { ROLE_LABELS } from '@/lib/format/names';
import { useAction } from '@/lib/hooks/use-action';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToast } from '@/lib/hooks/use-toast';
import { AccountSection } from '../components/AccountSection';
import { AvailabilitySection } from '../components/AvailabilitySection';
import { CredentialsSection } from '../components/CredentialsSection';
import { UpcomingShiftsSection } from '../components/UpcomingShiftsSection';
import { useUpdateMember } from '../use-update-member';

const TITLE = 'Team member';
const BLANK_TEXT = 'Not recorded';

function ContactDetails({ member: { phone, email, payrollId } }: { member: User }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="call-outline"
        tone="info"
        title="Phone"
        subtitle={phone ?? BLANK_TEXT}
        trailing={phone && <CallButton phoneNumber={phone} />}
      />
      <ListRow icon="mail-outline" tone="info" title="Email" subtitle={email} />
      <ListRow
        icon="wallet-outline"
        tone="info"
        title="Payroll ID"
        subtitle={payrollId ?? BLANK_TEXT}
      />
    </RowGroup>
  );
}

function ReactivateButton({ member }: { member: User }): ReactElement {
  const updateMember = useUpdateMember(member.id);
  const showToast = useToast();
  const reactivate = useAction(async () => {
    await updateMember({ active: true });
    showToast(`${member.name} reactivated`);
  });
  return (
    <Button
      label="Reactivate team member"
      isBusy={reactivate.isRunning}
      onPress={() => reactivate.run()}
    />
  );
}

function PrimaryAction({ member }: { member: User }): ReactElement {
  if (!member.active) return <ReactivateButton member={member} />;
  const href = `${ROUTES.newShift}?workerId=${member.id}`;
  return <Button icon="add" label="New shift" onPress={() => router.push(href)} />;
}

export function MemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery('getUser', { id });
  const member = query.data;
  if (!member)
    return <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[140, 200, 200]} />;

  return (
    <Screen
      title={TITLE}
      query={query}
      headerAccessory={
        <Button
          variant="text"
          label="Edit"
          onPress={() => router.push(ROUTES.editTeamMember(id))}
        />
      }
      footer={(!member.active || member.role === 'worker') && <PrimaryAction member={member} />}
    >
      <ProfileHeading
        avatar={<Avatar name={member.name} size="profile" />}
        name={member.name}
        detail={ROLE_LABELS[member.role]}
        isActive={member.active}
      />
      <ContactDetails member={member} />
      {member.role === 'worker' && (
        <>
          {member.active && <UpcomingShiftsSection shifts={member.upcomingShifts} />}
          <CredentialsSection workerId={id} />
          <AssignmentsSection
            listedKind="client"
            ownerId={id}
            assignments={member.assignments}
            canAssign={member.active}
          />
          {member.active && <AvailabilitySection workerId={id} />}
        </>
      )}
      {member.active && <AccountSection member={member} />}
    </Screen>
  );
}
