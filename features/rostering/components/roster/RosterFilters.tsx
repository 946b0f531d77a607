import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ListShiftsApiArg } from '@/api/generated';
import { PersonPickerSheet, type Person } from '@/components/forms';
import { Chip, Row, Sheet } from '@/components/ui';
import { spacing } from '@/theme';

interface StatusFilter {
  label: string;
  arg: Pick<ListShiftsApiArg, 'scope' | 'status'>;
}

export interface RosterFilterValues {
  worker: Person | null;
  client: Person | null;
  status: StatusFilter | null;
}

export const NO_FILTERS: RosterFilterValues = { worker: null, client: null, status: null };

const STATUS_FILTERS: StatusFilter[] = [
  // A requested shift still has no worker, so it counts as unfilled.
  { label: 'Unfilled', arg: { scope: 'open' } },
  { label: 'Requested', arg: { status: 'requested' } },
  { label: 'Assigned', arg: { status: 'assigned' } },
  { label: 'In progress', arg: { status: 'in_progress' } },
  { label: 'Completed', arg: { status: 'completed' } },
  { label: 'Cancelled', arg: { status: 'cancelled' } },
];

interface RosterFiltersProps {
  filters: RosterFilterValues;
  onChange(filters: RosterFilterValues): void;
}

export function RosterFilters({ filters, onChange }: RosterFiltersProps): ReactElement {
  const [openName, setOpenName] = useState<keyof RosterFilterValues>();
  const chips = [
    { name: 'worker', label: 'Worker', text: filters.worker?.name },
    { name: 'client', label: 'Client', text: filters.client?.name },
    { name: 'status', label: 'Status', text: filters.status?.label },
  ] as const;

  function closeSheet(): void {
    setOpenName(undefined);
  }

  function selectStatus(status: StatusFilter): void {
    closeSheet();
    onChange({ ...filters, status });
  }

  return (
    <Row wrap>
      {chips.map(({ name, label, text }) => (
        <Chip
          key={name}
          label={text ?? label}
          aria-label={text ? `Remove filter: ${text}` : `Filter by ${name}`}
          icon={text ? 'close' : 'chevron-down'}
          isSelected={text !== undefined}
          onPress={() => (text ? onChange({ ...filters, [name]: null }) : setOpenName(name))}
          style={styles.filter}
        />
      ))}
      {(openName === 'worker' || openName === 'client') && (
        <PersonPickerSheet
          kind={openName}
          onSelect={(person) => onChange({ ...filters, [openName]: person })}
          onClose={closeSheet}
        />
      )}
      {openName === 'status' && (
        <Sheet title="Choose a status" onClose={closeSheet}>
          <Row wrap>
            {STATUS_FILTERS.map((status) => (
              <Chip key={status.label} label={status.label} onPress={() => selectStatus(status)} />
            ))}
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
