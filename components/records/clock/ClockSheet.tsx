import { assessPosition } from '@domain/clock';
import { toCoordinates } from '@domain/distance';
import type { ClockKind } from '@domain/enums';
import { MAX_LONG_TEXT_LENGTH } from '@domain/limits';
import { isBlank, validateTextLength } from '@domain/text';
import { formatTime, formatTimeRange } from '@domain/time-format';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AppState } from 'react-native';
import type { Shift } from '@/api/generated';
import { FormFailureBanner, TextField } from '@/components/forms';
import { Button, Sheet } from '@/components/ui';
import type { PositionResult } from '@/lib/device/device-services';
import { formatShiftSubject, getShiftTitle } from '@/lib/format/shifts';
import { useCurrentUser, useDeviceServices, useSyncQueue } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { getNow, useNow } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { PositionPanel } from './PositionPanel';

const REASON_SUGGESTIONS = ['Meeting in the community', 'GPS is wrong'];

function usePosition(): { position: PositionResult | null; retry(): void } {
  const { location } = useDeviceServices();
  const [position, setPosition] = useState<PositionResult | null>(null);
  useEffect(() => {
    if (!position) void location.getCurrentPosition().then(setPosition);
  }, [location, position]);

  // While the app is in the background, the phone can move and its permission can change.
  useEffect(() => {
    if (!position) return;
    // Android's permission prompt also ends in `active`, which alone must not prompt again.
    let hasLeftApp = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') hasLeftApp = true;
      if (appState === 'active' && hasLeftApp) setPosition(null);
    });
    return () => subscription.remove();
  }, [position]);

  return { position, retry: () => setPosition(null) };
}

interface ClockSheetProps {
  shift: Shift;
  kind: ClockKind;
  onClose(): void;
  onClocked(): void;
}

export function ClockSheet({ shift, kind, onClose, onClocked }: ClockSheetProps): ReactElement {
  const { timeZone, clockRadiusM } = useCurrentUser().organization;
  const syncQueue = useSyncQueue();
  const showToast = useToast();
  const now = useNow();
  const { position, retry } = usePosition();

  const fix =
    position?.status === 'found'
      ? {
          lat: position.lat,
          lng: position.lng,
          accuracyM: position.accuracyM,
          isMockLocation: position.isMockLocation,
        }
      : {};
  const assessment = assessPosition(fix, toCoordinates(shift.client), clockRadiusM);
  const isReasonRequired = position !== null && assessment.flags.length > 0;

  const form = useAppForm({
    draftKey: `clock-${kind}:${shift.id}`,
    defaultValues: { outsideReason: '' },
    validate: ({ outsideReason }) => ({
      outsideReason: validateTextLength(outsideReason, MAX_LONG_TEXT_LENGTH),
    }),
    async onSubmit({ outsideReason }) {
      const deviceAt = getNow();
      await syncQueue.enqueueWrite({
        write: {
          type: 'clock',
          shiftId: shift.id,
          body: {
            kind,
            deviceAt,
            ...fix,
            outsideReason: isReasonRequired ? outsideReason.trim() : null,
          },
        },
        subject: formatShiftSubject(shift, timeZone),
      });
      showToast(`Clocked ${kind} at ${formatTime(deviceAt, timeZone)}`);
      onClose();
      onClocked();
    },
  });
  const hasReason = useWatch({
    control: form.control,
    name: 'outsideReason',
    compute: (reason) => !isBlank(reason),
  });

  return (
    <Sheet
      title={`Clock ${kind} at ${formatTime(now, timeZone)}`}
      subtitle={`${getShiftTitle(shift)} · ${formatTimeRange(shift.start, shift.end, timeZone)}`}
      onClose={onClose}
    >
      <PositionPanel
        position={position}
        assessment={assessment}
        address={shift.client.address}
        onRetry={retry}
      />
      {isReasonRequired && (
        <TextField
          control={form.control}
          name="outsideReason"
          label={`Why are you clocking ${kind} from here?`}
          placeholder="Your coordinator will see this"
          suggestions={REASON_SUGGESTIONS}
          multiline
        />
      )}
      <FormFailureBanner form={form} />
      <Button
        label={`Confirm clock ${kind}`}
        disabled={!position || (isReasonRequired && !hasReason)}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
}
