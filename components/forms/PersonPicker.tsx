import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { LoadMoreButton, SectionPlaceholder } from '@/components/layout';
import { Avatar, EmptyState, ListRow, RowGroup, SearchBox, Sheet } from '@/components/ui';
import { usePagedQuery, type ListQuery } from '@/lib/hooks/use-paged-query';
import { useSearchText } from '@/lib/hooks/use-search-text';
import { useSnapshotClients } from '@/lib/hooks/use-snapshot-clients';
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
  includesInactive?: boolean;
  onSelect(person: Person): void;
}

function PersonList({
  query,
  search,
  onSelect,
}: ResultsProps & { query: ListQuery<Person & { detail?: string }> }): ReactElement {
  if (!query.items) return <SectionPlaceholder query={query} />;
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
      <LoadMoreButton query={query} />
    </>
  );
}

function ClientResults(resultsProps: ResultsProps): ReactElement {
  const query = usePagedQuery('listClients', {
    search: resultsProps.search,
    active: resultsProps.includesInactive ? undefined : 'true',
    limit: PAGE_SIZE,
  });
  const snapshotClients = useSnapshotClients(resultsProps.search);
  const clients = query.failure
    ? (snapshotClients ?? query.items)
    : (query.items ?? snapshotClients);
  const items = clients?.map(({ id, preferredName, suburb, active }) => ({
    id,
    name: preferredName,
    detail: active ? suburb : 'Inactive',
  }));
  return <PersonList {...resultsProps} query={{ ...query, items }} />;
}

function WorkerResults(resultsProps: ResultsProps): ReactElement {
  const query = usePagedQuery('listUsers', {
    search: resultsProps.search,
    role: 'worker',
    active: resultsProps.includesInactive ? undefined : 'true',
    limit: PAGE_SIZE,
  });
  const items = query.items?.map(({ id, name, active }) => ({
    id,
    name,
    detail: active ? undefined : 'Inactive',
  }));
  return <PersonList {...resultsProps} query={{ ...query, items }} />;
}

interface PersonPickerSheetProps {
  kind: PersonKind;
  /** Offers choosing nobody, under this label. */
  noneLabel?: string;
  /** Also lists deactivated people, whose records are kept. */
  includesInactive?: boolean;
  onSelect(person: Person | null): void;
  onClose(): void;
}

/** Searches clients or workers on the server. */
export function PersonPickerSheet({
  kind,
  noneLabel,
  includesInactive,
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
      <Results search={search} includesInactive={includesInactive} onSelect={selectPerson} />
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
