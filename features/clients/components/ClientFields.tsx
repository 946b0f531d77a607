import type { ReactElement } from 'react';
import { DateField, TextField } from '@/components/forms';
import { SectionHeader } from '@/components/ui';
import type { AppForm } from '@/lib/hooks/use-app-form';
import type { ClientFormValues } from '../client-form-values';
import { formatDateOfBirth } from '../format-client';
import { CoordinatesField } from './CoordinatesField';

// A picker that opened at today would be decades from most dates of birth.
const INITIAL_DATE_OF_BIRTH = '1990-01-01';

export function ClientFields({ form }: { form: AppForm<ClientFormValues> }): ReactElement {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="preferredName"
        label="Preferred name"
        placeholder="The name they go by"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        control={control}
        name="dob"
        label="Date of birth"
        initialValue={INITIAL_DATE_OF_BIRTH}
        isYearFirst
        formatValue={formatDateOfBirth}
      />

      <SectionHeader title="Where they live" />
      <TextField
        control={control}
        name="address"
        label="Address"
        placeholder="Number, street and suburb"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="suburb"
        label="Suburb"
        hint="Unassigned workers see only this on an open shift."
        autoCapitalize="words"
      />
      <CoordinatesField form={form} />

      <SectionHeader title="Care details (optional)" />
      <TextField
        control={control}
        name="medicalAlerts"
        label="Medical alerts"
        placeholder="Allergies, conditions and where the plans are kept"
        hint="Workers see these first, on the profile and on every shift."
        multiline
      />
      <TextField
        control={control}
        name="emergencyContact"
        label="Emergency contact"
        placeholder="Name, relationship and phone number"
      />
      <TextField
        control={control}
        name="communication"
        label="Communication"
        placeholder="How they communicate, and what helps"
        multiline
      />
      <TextField
        control={control}
        name="supportNeeds"
        label="Support needs"
        placeholder="What they need help with, and how they like it done"
        multiline
      />
      <TextField
        control={control}
        name="goals"
        label="Goals"
        placeholder="What they are working towards"
        multiline
      />

      <SectionHeader title="NDIS details (optional)" />
      <TextField
        control={control}
        name="legalName"
        label="Legal name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="ndisNumber"
        label="NDIS number"
        placeholder="9 digits"
        hint="Only coordinators see the legal name and NDIS number."
        keyboardType="number-pad"
      />
    </>
  );
}
