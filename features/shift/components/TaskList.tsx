import type { ReactElement } from 'react';
import type { ShiftDetail } from '@/api/generated';
import { AppText, CheckRow, RowGroup, Section } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-app';
import { draftChanged, getReportDraftKey } from '@/lib/store/drafts-slice';

interface TaskListProps {
  shift: ShiftDetail;
  isEditable: boolean;
}

/** The shift's tasks. A tick is stored in the report form's draft, which the form restores. */
export function TaskList({ shift, isEditable }: TaskListProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const draftKey = getReportDraftKey(shift.id);
  const draft: { tasksDone?: string[] } | undefined = useAppSelector(
    (state) => state.drafts.valuesByKey[draftKey],
  );
  if (shift.tasks.length === 0) return null;

  const tasksDone = draft?.tasksDone ?? shift.report?.tasksDone ?? [];
  const doneCount = shift.tasks.filter((task) => tasksDone.includes(task)).length;

  function setTaskDone(task: string, isDone: boolean): void {
    const otherTasks = tasksDone.filter((doneTask) => doneTask !== task);
    const values = { ...draft, tasksDone: isDone ? [...otherTasks, task] : otherTasks };
    dispatch(draftChanged({ key: draftKey, values }));
  }

  return (
    <Section
      title="Tasks"
      accessory={
        shift.clockInAt && (
          <AppText variant="captionStrong" tone="accent" aria-live="polite">
            {doneCount} of {shift.tasks.length}
          </AppText>
        )
      }
    >
      <RowGroup>
        {shift.tasks.map((task, index) => (
          <CheckRow
            key={index}
            label={task}
            value={tasksDone.includes(task)}
            onChange={isEditable ? (isDone) => setTaskDone(task, isDone) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
