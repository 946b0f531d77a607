import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { TextField } from '@/components/forms';
import type { MemberFormValues } from '../member-form-values';

interface MemberFieldsProps {
  control: Control<MemberFormValues>;
  emailHint: string;
}

export function MemberFields({ control, emailHint }: MemberFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        hint={emailHint}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="phone" label="Phone (optional)" keyboardType="phone-pad" />
      <TextField
        control={control}
        name="payrollId"
        label="Payroll ID (optional)"
        hint="Identifies them in the payroll export."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
