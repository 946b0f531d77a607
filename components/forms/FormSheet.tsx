import type { ReactElement } from 'react';
import { Button, Sheet, type IconName, type SheetProps } from '@/components/ui';
import type { FormStatus } from '@/lib/hooks/use-app-form';
import { FormFailureBanner } from './FormFailureBanner';
import { RestoredDraftBanner } from './RestoredDraftBanner';

interface FormSheetProps extends SheetProps {
  form: FormStatus;
  submitLabel: string;
  submitIcon?: IconName;
  isDestructive?: boolean;
  /** Under the submit button, for example a Remove button. */
  secondaryAction?: ReactElement;
}

/** The sheet counterpart of FormScreen. */
export function FormSheet({
  form,
  submitLabel,
  submitIcon,
  isDestructive,
  secondaryAction,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RestoredDraftBanner form={form} />
      {children}
      <FormFailureBanner form={form} />
      <Button
        label={submitLabel}
        icon={submitIcon}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
      {secondaryAction}
    </Sheet>
  );
}
