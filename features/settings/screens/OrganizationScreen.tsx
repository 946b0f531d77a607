import { validateOrganization, type OrganizationFields } from '@domain/organization';
import { useState, type ReactElement } from 'react';
import { useUpdateOrganizationMutation } from '@/api/generated';
import { FormScreen, TextField } from '@/components/forms';
import { goBack } from '@/components/layout';
import { useCurrentUser } from '@/lib/hooks/use-app';
import { pickChangedValues, useAppForm } from '@/lib/hooks/use-app-form';
import { useToast } from '@/lib/hooks/use-toast';
import { TimeZoneField } from '../components/TimeZoneField';

type OrganizationValues = Record<keyof OrganizationFields | 'timeZone', string>;

function parseValues(values: OrganizationValues): OrganizationFields & { timeZone: string } {
  return {
    ...values,
    clockRadiusM: Number(values.clockRadiusM),
    onCallPhone: values.onCallPhone.trim() || null,
  };
}

export function OrganizationScreen(): ReactElement {
  const { organization } = useCurrentUser();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const showToast = useToast();
  const [initialValues] = useState<OrganizationValues>({
    name: organization.name,
    timeZone: organization.timeZone,
    clockRadiusM: String(organization.clockRadiusM),
    onCallPhone: organization.onCallPhone ?? '',
  });
  const form = useAppForm({
    draftKey: 'organization',
    defaultValues: initialValues,
    validate: (values) => validateOrganization(parseValues(values)),
    async onSubmit(values) {
      // Omits unchanged fields, so that saving cannot undo another coordinator's edit to them.
      const organizationChanges = pickChangedValues(
        parseValues(values),
        parseValues(initialValues),
      );
      await updateOrganization({ organizationChanges }).unwrap();
      showToast('Organisation saved');
      goBack();
    },
  });

  return (
    <FormScreen title="Organisation" form={form} submitLabel="Save changes">
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Everyone sees times in this zone, wherever their phone is."
      />
      <TextField
        control={form.control}
        name="clockRadiusM"
        label="Clock-in radius"
        hint="Further than this from the client's address, a worker gives a reason to clock in or out."
        keyboardType="number-pad"
        suffix="metres"
      />
      <TextField
        control={form.control}
        name="onCallPhone"
        label="On-call number (optional)"
        hint="Workers are offered this number after a serious incident."
        keyboardType="phone-pad"
      />
    </FormScreen>
  );
}
