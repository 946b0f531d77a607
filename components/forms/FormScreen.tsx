import type { ReactElement, ReactNode } from 'react';
import { Screen, type ScreenProps } from '@/components/layout';
import { Button, type IconName } from '@/components/ui';
import type { FormStatus } from '@/lib/hooks/use-app-form';
import { FormFailureBanner } from './FormFailureBanner';
import { RestoredDraftBanner } from './RestoredDraftBanner';

interface FormScreenProps extends Omit<ScreenProps, 'footer' | 'toolbar' | 'query'> {
  form: FormStatus;
  submitLabel: string;
  submitIcon?: IconName;
  /** Above the submit button: a summary, or why submitting is refused. */
  footerNote?: ReactNode;
}

export function FormScreen({
  form,
  submitLabel,
  submitIcon,
  footerNote,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  return (
    <Screen
      gap="lg"
      {...screenProps}
      toolbar={<FormFailureBanner form={form} />}
      footer={
        <>
          {footerNote}
          <Button
            label={submitLabel}
            icon={submitIcon}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <RestoredDraftBanner form={form} />
      {children}
    </Screen>
  );
}
