import { MOOD_LABELS } from '@domain/report';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChoiceField, FieldFrame, TextField } from '@/components/forms';
import { AppText, CheckRow, Row, RowGroup, Touchable } from '@/components/ui';
import { radius, spacing, useColors } from '@/theme';
import type { ReportContent } from '@/lib/sync/overlay';

interface ReportFieldProps {
  control: Control<ReportContent>;
}

const MEDICATION_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function TasksField({
  control,
  tasks,
}: ReportFieldProps & { tasks: string[] }): ReactElement | null {
  const {
    field: { value: tasksDone, onChange },
  } = useController({ control, name: 'tasksDone' });
  const listedTasks = [...new Set([...tasks, ...tasksDone])];
  if (listedTasks.length === 0) return null;

  function setTaskDone(changedTask: string, isDone: boolean): void {
    onChange(
      listedTasks.filter((task) => (task === changedTask ? isDone : tasksDone.includes(task))),
    );
  }

  return (
    <FieldFrame label="Tasks completed">
      <RowGroup>
        {listedTasks.map((task) => (
          <CheckRow
            key={task}
            label={task}
            value={tasksDone.includes(task)}
            onChange={(isDone) => setTaskDone(task, isDone)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

export function MoodField({ control, label }: ReportFieldProps & { label: string }): ReactElement {
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'mood' });
  return (
    <FieldFrame label={label} error={fieldState.error?.message} focusRef={ref}>
      <Row wrap align="stretch" role="radiogroup" aria-label={label} style={styles.moods}>
        {MOOD_LABELS.map((moodLabel, index) => {
          const mood = index + 1;
          const isSelected = mood === value;
          const surface = isSelected
            ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
            : { backgroundColor: colors.surface, borderColor: colors.tones.neutral.border };
          return (
            <Touchable
              key={mood}
              role="radio"
              label={`${mood}, ${moodLabel}`}
              aria-checked={isSelected}
              onPress={() => onChange(mood)}
              style={[styles.mood, surface]}
            >
              <AppText variant="headline" tone={isSelected ? 'onAccent' : 'primary'}>
                {mood}
              </AppText>
              <AppText
                variant="caption"
                tone={isSelected ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.3}
                isCentered
              >
                {moodLabel}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

export function MedicationFields({ control }: ReportFieldProps): ReactElement {
  const isMedicationGiven = useWatch({ control, name: 'medicationGiven' });
  return (
    <>
      <ChoiceField
        control={control}
        name="medicationGiven"
        label="Was medication given?"
        options={MEDICATION_OPTIONS}
      />
      {isMedicationGiven && (
        <TextField
          control={control}
          name="medicationDetail"
          label="What was given, and when?"
          placeholder="Medication, dose and time"
          multiline
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moods: { gap: 6 },
  mood: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.field,
    borderWidth: 1,
  },
});
