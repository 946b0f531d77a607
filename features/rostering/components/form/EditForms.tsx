import { formatCount } from '@domain/text';
import { toLocalDate } from '@domain/time-zone';
import { useState, type ReactElement } from 'react';
import {
  useUpdateShiftMutation,
  useUpdateShiftSeriesMutation,
  type Shift,
  type ShiftSeries,
} from '@/api/generated';
import { goBack } from '@/components/layout';
import { Banner } from '@/components/ui';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToast } from '@/lib/hooks/use-toast';
import { describeFormChanges } from '../../describe-form-changes';
import { toSeriesUpdate, toShiftPatch } from '../../shift-form-requests';
import {
  getSeriesValues,
  getShiftValues,
  toShiftDetails,
  type ShiftFormValues,
} from '../../shift-form-values';
import { ShiftForm, type ShiftFormProps } from './ShiftForm';

interface EditFormProps extends Omit<ShiftFormProps, 'title'> {
  version: number;
}

/**
 * A 409 refetches the record, and its new `version` remounts the form. The stored draft holds only
 * the fields that the coordinator edited, so those are kept and the others take their new values.
 */
function EditForm({ version, children, ...formProps }: EditFormProps): ReactElement {
  const [opened] = useState({ version, values: formProps.defaultValues });
  const changeLines = describeFormChanges(opened.values, formProps.defaultValues);
  return (
    <ShiftForm key={version} title="Edit shift" {...formProps}>
      {version !== opened.version && (
        <Banner
          tone="warning"
          icon="git-compare-outline"
          title="This shift changed while you were editing"
          message={[...changeLines, 'Your edits are kept. Check them and save again.'].join('\n')}
        />
      )}
      {children}
    </ShiftForm>
  );
}

export function SingleShiftEditForm({ shift }: { shift: Shift }): ReactElement {
  const timeZone = useTimeZone();
  const showToast = useToast();
  const [updateShift] = useUpdateShiftMutation();

  async function saveShift(values: ShiftFormValues): Promise<void> {
    await updateShift({ id: shift.id, shiftPatch: toShiftPatch(shift, values, timeZone) }).unwrap();
    showToast('Shift saved');
    goBack();
  }

  return (
    <EditForm
      version={shift.version}
      draftKey={`shift:${shift.id}`}
      defaultValues={getShiftValues(shift, timeZone)}
      target={{ shift }}
      onSubmit={saveShift}
    />
  );
}

export function SeriesEditForm(target: { shift: Shift; series: ShiftSeries }): ReactElement {
  const { shift, series } = target;
  const timeZone = useTimeZone();
  const showToast = useToast();
  const [updateSeries] = useUpdateShiftSeriesMutation();

  async function saveSeries(values: ShiftFormValues): Promise<void> {
    const request = toSeriesUpdate(target, values, toShiftDetails(values));
    const { outcome } = await updateSeries(request).unwrap();
    showToast(`${formatCount(outcome.dates.length, 'shift')} saved`);
    goBack();
  }

  return (
    <EditForm
      version={series.version}
      draftKey={`shift-series:${shift.id}`}
      defaultValues={getSeriesValues(series, toLocalDate(shift.start, timeZone))}
      target={target}
      onSubmit={saveSeries}
    >
      <Banner
        tone="accent"
        icon="repeat"
        title={`${formatShiftSubject(shift, timeZone)} and later`}
        message="Earlier shifts, and any that have started or were edited separately, stay as they are."
      />
    </EditForm>
  );
}
