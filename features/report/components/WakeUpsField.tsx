import type { Period } from '@domain/period';
import { MAX_WAKE_UPS } from '@domain/report';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { WakeUp } from '@/api/generated';
import { FieldFrame } from '@/components/forms';
import { formatWakeUpTimes } from '@/components/records/ReportCard';
import { Button, ListRow, RowGroup } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import type { ReportContent } from '@/lib/sync/overlay';
import { WakeUpSheet } from './WakeUpSheet';

interface WakeUpsFieldProps {
  control: Control<ReportContent>;
  shiftId: string;
  sleepover: Period;
}

export function WakeUpsField({ control, shiftId, sleepover }: WakeUpsFieldProps): ReactElement {
  const timeZone = useTimeZone();
  const {
    field: { ref, value: wakeUps, onChange },
    fieldState,
  } = useController({ control, name: 'wakeUps' });
  const [editor, setEditor] = useState<{ wakeUp: WakeUp | null } | null>(null);
  const isFull = wakeUps.length >= MAX_WAKE_UPS;

  return (
    <FieldFrame
      label="Wake-ups"
      hint="Add each time you were woken. They go on your timesheet."
      error={fieldState.error?.message}
      focusRef={ref}
    >
      {wakeUps.length > 0 && (
        <RowGroup>
          {wakeUps.map((wakeUp) => (
            <ListRow
              key={wakeUp.start}
              icon="moon-outline"
              title={formatWakeUpTimes(wakeUp, timeZone)}
              subtitle={wakeUp.reason}
              onPress={() => setEditor({ wakeUp })}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label={isFull ? `A report holds ${MAX_WAKE_UPS} wake-ups` : 'Add a wake-up'}
        disabled={isFull}
        onPress={() => setEditor({ wakeUp: null })}
      />
      {editor && (
        <WakeUpSheet
          shiftId={shiftId}
          sleepover={sleepover}
          wakeUp={editor.wakeUp}
          otherWakeUps={wakeUps.filter(({ start }) => start !== editor.wakeUp?.start)}
          onChange={onChange}
          onClose={() => setEditor(null)}
        />
      )}
    </FieldFrame>
  );
}
