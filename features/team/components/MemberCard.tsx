import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { User } from '@/api/generated';
import { PersonCard } from '@/components/records/PersonCard';
import { Avatar, type BadgeProps } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { ROLE_LABELS } from '@/lib/format/names';

function getCredentialBadge({ credentialStatus }: User): BadgeProps | undefined {
  if (credentialStatus === 'expired') return { label: 'Credential expired', tone: 'danger' };
  if (credentialStatus === 'expiring') return { label: 'Credential expiring', tone: 'warning' };
  return undefined;
}

export const MemberCard = memo(function MemberCard({ member }: { member: User }): ReactElement {
  return (
    <PersonCard
      name={member.name}
      detail={ROLE_LABELS[member.role]}
      avatar={<Avatar name={member.name} />}
      badge={getCredentialBadge(member)}
      onPress={() => router.push(ROUTES.teamMember(member.id))}
    />
  );
});
