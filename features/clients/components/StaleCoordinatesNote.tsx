import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { AppText } from '@/components/ui';
import type { ClientFormValues } from '../client-form-values';

interface StaleCoordinatesNoteProps {
  control: Control<ClientFormValues>;
  initialValues: ClientFormValues;
}

/** Addresses are not geocoded, so the clock-in distance check keeps using the stored coordinates. */
export function StaleCoordinatesNote({
  control,
  initialValues,
}: StaleCoordinatesNoteProps): ReactElement | null {
  const [address, coordinates] = useWatch({ control, name: ['address', 'coordinates'] });
  const hasOldCoordinates = coordinates !== '' && coordinates === initialValues.coordinates;
  if (address === initialValues.address || !hasOldCoordinates) return null;
  return (
    <AppText variant="caption" tone="warning" isCentered aria-live="polite">
      If they have moved, update the map coordinates too.
    </AppText>
  );
}
