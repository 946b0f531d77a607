import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import type { FormStatus } from '@/lib/hooks/use-app-form';

/** Distinguishes restored, unsubmitted input from the saved values. */
export function RestoredDraftBanner({ form }: { form: FormStatus }): ReactElement | null {
  if (!form.hasRestoredDraft) return null;
  return (
    <Banner
      tone="info"
      icon="create-outline"
      title="Your draft is back"
      action={{ label: 'Start again', onPress: form.discardDraft }}
    />
  );
}
