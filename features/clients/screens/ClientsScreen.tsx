import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/layout';
import { Button, SearchBox, Segments, type EmptyStateProps } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useCurrentUser } from '@/lib/hooks/use-app';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { useSearchText } from '@/lib/hooks/use-search-text';
import { ClientCard } from '../components/ClientCard';
import { useAssignedClients } from '../use-assigned-clients';

const SKELETON_HEIGHTS = [70, 70, 70, 70, 70];

const STATUS_OPTIONS = [
  { value: true, label: 'Active' },
  { value: false, label: 'Inactive' },
];

const EMPTY_STATES = {
  noMatches: {
    icon: 'search-outline',
    title: 'No matching clients',
    message: 'Check the spelling, or search by suburb.',
  },
  noneAssigned: {
    icon: 'people-outline',
    title: 'No clients assigned',
    message: 'When your coordinator assigns you a client, their profile will appear here.',
  },
  noneActive: {
    icon: 'people-outline',
    title: 'No clients yet',
    message: 'Add the people you support one at a time, or from a spreadsheet.',
    action: { label: 'Import clients', onPress: () => router.push(ROUTES.importFile('clients')) },
  },
  noneInactive: {
    icon: 'archive-outline',
    title: 'No inactive clients',
    message: 'Clients you deactivate are kept here, with all their records.',
  },
} satisfies Record<string, EmptyStateProps>;

function AssignedClientList(): ReactElement {
  const { text, setText, search } = useSearchText();
  const query = useAssignedClients(search);
  return (
    <ListScreen
      title="Clients"
      query={query}
      toolbar={<SearchBox label="Search clients" value={text} onChangeText={setText} />}
      renderItem={(client) => <ClientCard client={client} />}
      skeletonHeights={SKELETON_HEIGHTS}
      empty={search ? EMPTY_STATES.noMatches : EMPTY_STATES.noneAssigned}
    />
  );
}

function ClientDirectory(): ReactElement {
  const { text, setText, search } = useSearchText();
  const [isActive, setIsActive] = useState(true);
  const query = usePagedQuery('listClients', { search, active: String(isActive) });
  const emptyStatus = isActive ? EMPTY_STATES.noneActive : EMPTY_STATES.noneInactive;
  return (
    <ListScreen
      title="Clients"
      query={query}
      toolbar={<SearchBox label="Search clients" value={text} onChangeText={setText} />}
      listHeader={
        <Segments label="Status" options={STATUS_OPTIONS} value={isActive} onChange={setIsActive} />
      }
      renderItem={(client) => <ClientCard client={client} />}
      skeletonHeights={SKELETON_HEIGHTS}
      empty={search ? EMPTY_STATES.noMatches : emptyStatus}
      footer={
        <Button icon="add" label="Add client" onPress={() => router.push(ROUTES.newClient)} />
      }
    />
  );
}

export function ClientsScreen(): ReactElement {
  return useCurrentUser().role === 'coordinator' ? <ClientDirectory /> : <AssignedClientList />;
}
