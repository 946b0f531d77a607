import { normalizeSearchText } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Client } from '@/api/generated';
import { QueryPlaceholder } from '@/components/layout';
import { Avatar, Button, EmptyState, ListRow, RowGroup, SearchBox, Sheet } from '@/components/ui';
import { useAppSelector } from '@/lib/hooks/use-app';
import { useCachedResponses } from '@/lib/hooks/use-cached-responses';
import { usePagedQuery, type ListQuery } from '@/lib/hooks/use-paged-query';
import { useSearchText } from '@/lib/hooks/use-search-text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

export interface Person {
  id: string;
  name: string;
}

type PersonKind = 'client' | 'worker';

const PAGE_SIZE = 20;

interface ResultsProps {
  search: string | undefined;
  onSelect(person: Person): void;
}

function PersonList({
  query,
  search,
  onSelect,
}: ResultsProps & { query: ListQuery<Person & { detail?: string }> }): ReactElement {
  if (!query.items) return <QueryPlaceholder query={query} />;
  if (query.items.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="search-outline"
        title={search ? 'No matches' : 'Nobody here yet'}
        message={
          search
            ? 'Check the spelling and try again.'
            : 'People appear here once they have been added.'
        }
      />
    );
  }
  return (
    <>
      <RowGroup>
        {query.items.map(({ id, name, detail }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={detail}
            leading={<Avatar name={name} size="small" />}
            onPress={() => onSelect({ id, name })}
          />
        ))}
      </RowGroup>
      {query.hasMore && (
        <Button
          variant="text"
          label="Show more"
          isBusy={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </>
  );
}

/** The matching clients of a worker's offline snapshot; undefined when there is no snapshot. */
function useSnapshotClients(search = ''): Client[] | undefined {
  const clientIds = useAppSelector((state) => state.readCache.clientIds);
  const clients = useCachedResponses('getClient').filter(({ id }) => clientIds.includes(id));
  if (clients.length === 0) return undefined;
  return clients
    .filter(({ preferredName }) =>
      normalizeSearchText(preferredName).includes(normalizeSearchText(search)),
    )
    .sort((a, b) => a.preferredName.localeCompare(b.preferredName));
}

function ClientResults(resultsProps: ResultsProps): ReactElement {
  const query = usePagedQuery('listClients', {
    search: resultsProps.search,
    active: 'true',
    limit: PAGE_SIZE,
  });
  const snapshotClients = useSnapshotClients(resultsProps.search);
  const clients = query.failure
    ? (snapshotClients ?? query.items)
    : (query.items ?? snapshotClients);
  const items = clients?.map(({ id, preferredName, suburb }) => ({
    id,
    name: preferredName,
    detail: suburb,
  }));
  return <PersonList {...resultsProps} query={{ ...query, items }} />;
}

function WorkerResults(resultsProps: ResultsProps): ReactElement {
  const query = usePagedQuery('listUsers', {
    search: resultsProps.search,
    role: 'worker',
    active: 'true',
    limit: PAGE_SIZE,
  });
  return <PersonList {...resultsProps} query={query} />;
}

interface PersonPickerSheetProps {
  kind: PersonKind;
  /** Offers choosing nobody, under this label. */
  noneLabel?: string;
  onSelect(person: Person | null): void;
  onClose(): void;
}

/** Searches active clients or workers on the server. */
export function PersonPickerSheet({
  kind,
  noneLabel,
  onSelect,
  onClose,
}: PersonPickerSheetProps): ReactElement {
  const { text, setText, search } = useSearchText();
  const Results = kind === 'client' ? ClientResults : WorkerResults;

  function selectPerson(person: Person | null): void {
    onClose();
    onSelect(person);
  }

  return (
    <Sheet title={`Choose a ${kind}`} isTall onClose={onClose}>
      <SearchBox label={`Search ${kind}s`} value={text} onChangeText={setText} />
      {noneLabel && !search && (
        <RowGroup>
          <ListRow
            title={noneLabel}
            icon="remove-outline"
            tone="neutral"
            onPress={() => selectPerson(null)}
          />
        </RowGroup>
      )}
      <Results search={search} onSelect={selectPerson} />
    </Sheet>
  );
}

type PersonFieldProps<Values extends FieldValues> = FieldProps<Values, Person | null> &
  Pick<PersonPickerSheetProps, 'kind' | 'noneLabel'> & { onSelect?(person: Person | null): void };

export function PersonField<Values extends FieldValues>({
  control,
  name,
  kind,
  noneLabel,
  onSelect,
  ...frameProps
}: PersonFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame {...frameProps} focusRef={ref} error={fieldState.error?.message}>
      <PickerBox
        label={frameProps.label}
        valueText={value?.name ?? null}
        placeholder={noneLabel ?? `Choose a ${kind}`}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonPickerSheet
          kind={kind}
          noneLabel={noneLabel}
          onSelect={(person) => {
            onChange(person);
            onSelect?.(person);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
