import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FieldFrame, PersonPickerSheet, type Person } from '@/components/forms';
import { Avatar, IconButton, ListRow, RowGroup } from '@/components/ui';

export interface BroadcastValues {
  audience: 'everyone' | 'chosen';
  recipients: Person[];
  title: string;
  body: string;
}

/** The chosen workers. Hidden while the audience is everyone. */
export function RecipientsField({
  control,
}: {
  control: Control<BroadcastValues>;
}): ReactElement | null {
  const audience = useWatch({ control, name: 'audience' });
  const {
    field: { ref, value: recipients, onChange },
    fieldState,
  } = useController({ control, name: 'recipients' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (audience === 'everyone') return null;

  const omitRecipient = (person: Person): Person[] =>
    recipients.filter(({ id }) => id !== person.id);
  return (
    <FieldFrame label="Workers" focusRef={ref} error={fieldState.error?.message}>
      <RowGroup>
        {recipients.map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            leading={<Avatar name={person.name} size="small" />}
            trailing={
              <IconButton
                icon="close"
                label={`Remove ${person.name}`}
                onPress={() => onChange(omitRecipient(person))}
              />
            }
          />
        ))}
        <ListRow icon="add" title="Add a worker" onPress={() => setIsPickerOpen(true)} />
      </RowGroup>
      {isPickerOpen && (
        <PersonPickerSheet
          kind="worker"
          onSelect={(person) => person && onChange([...omitRecipient(person), person])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
