import { parseCoordinates, validateClient } from '@domain/client';
import type { FieldErrors } from '@domain/field-errors';
import type { LocalDate } from '@domain/local-date';
import { isBlank } from '@domain/text';
import type { Client, ClientChanges, ClientInput } from '@/api/generated';
import { pickChangedValues } from '@/lib/hooks/use-app-form';
import { formatCoordinates } from './format-client';

export interface ClientFormValues extends Required<
  Omit<ClientInput, 'lat' | 'lng' | 'clientTempId'>
> {
  /** "latitude, longitude" as pasted, or blank. */
  coordinates: string;
  /** At most one. `watchDraftPhotos` deletes the file when it leaves the form's draft. */
  photoFileNames: string[];
}

/** Without `client`, returns the values of an empty form. */
export function toClientFormValues(client?: Client): ClientFormValues {
  return {
    preferredName: client?.preferredName ?? '',
    dob: client?.dob ?? '',
    address: client?.address ?? '',
    suburb: client?.suburb ?? '',
    coordinates: client ? formatCoordinates(client) : '',
    medicalAlerts: client?.medicalAlerts ?? '',
    emergencyContact: client?.emergencyContact ?? '',
    communication: client?.communication ?? '',
    supportNeeds: client?.supportNeeds ?? '',
    goals: client?.goals ?? '',
    legalName: client?.legalName ?? '',
    ndisNumber: client?.ndisNumber ?? '',
    photoFileNames: [],
  };
}

export function validateClientForm(values: ClientFormValues, today: LocalDate): FieldErrors {
  const areCoordinatesValid = isBlank(values.coordinates) || parseCoordinates(values.coordinates);
  return {
    ...validateClient(values, today),
    coordinates: areCoordinatesValid
      ? undefined
      : 'Enter the latitude and then the longitude, such as -33.8688, 151.2093.',
  };
}

function toCoordinateFields(text: string): Pick<Client, 'lat' | 'lng'> {
  return parseCoordinates(text) ?? { lat: null, lng: null };
}

export function toClientInput(values: ClientFormValues): ClientInput {
  const { coordinates, photoFileNames, ...fields } = values;
  return { ...fields, ...toCoordinateFields(coordinates) };
}

/** Omits unchanged fields, so that saving cannot undo another coordinator's edit to them. */
export function toClientChanges(
  values: ClientFormValues,
  initialValues: ClientFormValues,
): ClientChanges {
  const { coordinates, photoFileNames, ...fields } = pickChangedValues(values, initialValues);
  return coordinates === undefined ? fields : { ...fields, ...toCoordinateFields(coordinates) };
}
