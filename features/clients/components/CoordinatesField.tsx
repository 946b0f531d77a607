import type { ReactElement } from 'react';
import { TextField } from '@/components/forms';
import { Button, Column } from '@/components/ui';
import { formatDistance } from '@/lib/format/shifts';
import { useAction } from '@/lib/hooks/use-action';
import { useDeviceServices } from '@/lib/hooks/use-app';
import type { AppForm } from '@/lib/hooks/use-app-form';
import { useToast } from '@/lib/hooks/use-toast';
import type { ClientFormValues } from '../client-form-values';
import { formatCoordinates } from '../format-client';

const POSITION_FAILURE_MESSAGES = {
  denied: 'Location is off for Alongside. Allow it in Settings, or paste the coordinates.',
  switched_off: 'Location is switched off. Switch it on, or paste the coordinates.',
  no_fix: "We couldn't find your location. Try again outside, or paste the coordinates.",
};

export function CoordinatesField({ form }: { form: AppForm<ClientFormValues> }): ReactElement {
  const { location } = useDeviceServices();
  const showToast = useToast();
  const fillFromPosition = useAction(async () => {
    const position = await location.getCurrentPosition();
    if (position.status !== 'found') {
      form.setError('coordinates', { message: POSITION_FAILURE_MESSAGES[position.status] });
      return;
    }
    form.setValue('coordinates', formatCoordinates(position), { shouldValidate: true });
    showToast(
      position.accuracyM
        ? `Location added, accurate to about ${formatDistance(position.accuracyM)}`
        : 'Location added',
    );
  });

  return (
    <Column>
      <TextField
        control={form.control}
        name="coordinates"
        label="Map coordinates (optional)"
        placeholder="Latitude, longitude"
        hint="Paste them from a map app. Without them, clock-ins aren't checked for distance."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        size="small"
        icon="locate-outline"
        label="Use my current location"
        isBusy={fillFromPosition.isRunning}
        onPress={() => fillFromPosition.run()}
      />
    </Column>
  );
}
