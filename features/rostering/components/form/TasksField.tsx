import { MAX_SHIFT_TASKS } from '@domain/limits';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FieldFrame } from '@/components/forms';
import { Button, Column, IconButton, Row, TextBox } from '@/components/ui';
import type { ShiftFormValues } from '../../shift-form-values';

export function TasksField({ control }: { control: Control<ShiftFormValues> }): ReactElement {
  const {
    field: { ref, value: tasks, onChange },
    fieldState,
  } = useController({ control, name: 'tasks' });
  const [addedIndex, setAddedIndex] = useState<number>();

  function addTask(): void {
    setAddedIndex(tasks.length);
    onChange([...tasks, '']);
  }

  function editTask(editedIndex: number, text: string): void {
    onChange(tasks.map((task, index) => (index === editedIndex ? text : task)));
  }

  function removeTask(removedIndex: number): void {
    onChange(tasks.filter((_task, index) => index !== removedIndex));
  }

  return (
    <FieldFrame label="Tasks" focusRef={ref} error={fieldState.error?.message}>
      {tasks.map((task, index) => (
        <Row key={index} gap="xs">
          <Column fill>
            <TextBox
              label={`Task ${index + 1}`}
              placeholder="What needs doing?"
              value={task}
              autoFocus={index === addedIndex}
              onChangeText={(text) => editTask(index, text)}
            />
          </Column>
          <IconButton
            icon="close"
            label={`Remove task ${index + 1}`}
            onPress={() => removeTask(index)}
          />
        </Row>
      ))}
      {tasks.length < MAX_SHIFT_TASKS && (
        <Button variant="secondary" size="small" icon="add" label="Add a task" onPress={addTask} />
      )}
    </FieldFrame>
  );
}
