import { CREDENTIAL_EXPIRING_DAYS } from '@domain/credentials';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { ListUsersApiArg } from '@/api/generated';
import { ListScreen } from '@/components/layout';
import {
  AppText,
  Button,
  EmptyState,
  SearchBox,
  Segments,
  type EmptyStateProps,
} from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { useSearchText } from '@/lib/hooks/use-search-text';
import { MemberCard } from '../components/MemberCard';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'expiring', label: 'Expiring' },
  { value: 'inactive', label: 'Inactive' },
] as const;
type TeamFilter = (typeof FILTER_OPTIONS)[number]['value'];

const FILTER_ARGS: Record<TeamFilter, ListUsersApiArg> = {
  active: { active: 'true' },
  expiring: { active: 'true', expiring: 'true' },
  inactive: { active: 'false' },
};

const EMPTY_STATES: Record<TeamFilter | 'noMatches', EmptyStateProps> = {
  active: {
    icon: 'id-card-outline',
    title: 'No workers yet',
    message: 'Add your support workers one at a time, or from a spreadsheet.',
    action: { label: 'Import workers', onPress: () => router.push(ROUTES.importFile('users')) },
  },
  expiring: {
    icon: 'shield-checkmark-outline',
    title: 'Nothing is expiring',
    message: 'Every recorded credential is up to date.',
  },
  inactive: {
    icon: 'archive-outline',
    title: 'No inactive team members',
    message: 'People you deactivate are kept here, with all their records.',
  },
  noMatches: {
    icon: 'search-outline',
    title: 'No matching team members',
    message: 'Check the spelling, or search by email address.',
  },
};

export function TeamScreen(): ReactElement {
  const { text, setText, search } = useSearchText();
  const [filter, setFilter] = useState<TeamFilter>('active');
  const query = usePagedQuery('listUsers', { ...FILTER_ARGS[filter], search });
  // The signed-in coordinator is always listed, so the list's own empty state never applies here.
  const hasNoWorkers =
    filter === 'active' &&
    !search &&
    !query.hasMore &&
    query.items?.every((member) => member.role === 'coordinator');
  return (
    <ListScreen
      title="Team"
      query={query}
      toolbar={<SearchBox label="Search team" value={text} onChangeText={setText} />}
      listHeader={
        <>
          <Segments label="Status" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          {filter === 'expiring' && (
            <AppText variant="caption" tone="muted" isCentered>
              Credentials that have expired, or will within {CREDENTIAL_EXPIRING_DAYS} days
            </AppText>
          )}
        </>
      }
      renderItem={(member) => <MemberCard member={member} />}
      skeletonHeights={[70, 70, 70, 70, 70]}
      empty={EMPTY_STATES[search ? 'noMatches' : filter]}
      listProps={
        hasNoWorkers
          ? { ListFooterComponent: <EmptyState isCompact {...EMPTY_STATES.active} /> }
          : undefined
      }
      footer={
        <Button
          icon="add"
          label="Add team member"
          onPress={() => router.push(ROUTES.newTeamMember)}
        />
      }
    />
  );
}
