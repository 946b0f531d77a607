import { useEffect, type ReactElement, type ReactNode } from 'react';
import { DateField, FormScreen, PersonField, TextField } from '@/components/forms';
import { Banner } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToday } from '@/lib/hooks/use-now';
import { validateShiftForm, type ShiftFormValues } from '../../shift-form-values';
import type { EditTarget } from '../../use-save-notices';
import { RepeatFields } from './RepeatFields';
import { SaveNotices, SaveSummary } from './SaveNotices';
import { ScheduleSwitches } from './ScheduleSwitches';
import { TasksField } from './TasksField';
import { TimingFields } from './TimingFields';

export interface ShiftFormProps {
  title: string;
  draftKey: string;
  defaultValues: ShiftFormValues;
  target: EditTarget;
  onSubmit(values: ShiftFormValues, clientTempId: string): Promise<void>;
  /** Drawn above the fields. */
  children?: ReactNode;
}

export function ShiftForm({
  title,
  target,
  children,
  ...formOptions
}: ShiftFormProps): ReactElement {
  const { shift, series } = target;
  const timeZone = useTimeZone();
  const today = useToday();
  const form = useAppForm({
    ...formOptions,
    validate: (values) =>
      validateShiftForm(values, { timeZone, earliestDate: shift ? null : today }),
  });
  const { control, subscribe, trigger } = form;
  const arePeopleFixed = !series && !!shift?.clockInAt;

  // An edit revalidates only its own field, but a new date can resolve the error on a time.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, errors = {} }) {
          if (name && Object.keys(errors).length > 0) void trigger();
        },
      }),
    [subscribe, trigger],
  );

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={shift ? 'Save changes' : 'Create shift'}
      footerNote={<SaveSummary control={control} target={target} />}
    >
      {children}
      {arePeopleFixed ? (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={`${shift.workerName} with ${shift.client.preferredName}`}
          message="The client and worker can't be changed after a clock-in."
        />
      ) : (
        <>
          {!series && <PersonField control={control} name="client" kind="client" label="Client" />}
          <PersonField
            control={control}
            name="worker"
            kind="worker"
            label="Worker"
            noneLabel="Leave open"
            hint="Workers can request a shift that you leave open."
          />
        </>
      )}
      {!series && <DateField control={control} name="startDate" label="Date" />}
      <TimingFields control={control} />
      <ScheduleSwitches form={form} canRepeat={!shift} />
      <RepeatFields form={form} />
      <SaveNotices control={control} target={target} />
      <TasksField control={control} />
      <TextField
        control={control}
        name="notes"
        label="Notes for the worker"
        placeholder="Anything to know before they arrive"
        multiline
      />
    </FormScreen>
  );
}
