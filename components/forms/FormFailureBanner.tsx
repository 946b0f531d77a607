import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Banner } from '@/components/ui';
import { describeFailure } from '@/lib/format/failure';
import type { FormStatus } from '@/lib/hooks/use-app-form';

export function FormFailureBanner({
  form: { failure, submit },
}: {
  form: Pick<FormStatus, 'failure' | 'submit'>;
}): ReactElement | null {
  // The banner's live region is announced only on Android.
  useEffect(() => {
    if (failure && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(describeFailure(failure));
  }, [failure]);

  if (!failure) return null;
  const retry = { label: 'Retry', onPress: () => void submit() };
  if (failure.kind === 'unreachable') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title="You're offline"
        message="This needs a connection. What you entered is still here."
        action={retry}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title="That didn't go through"
      message={describeFailure(failure)}
      action={failure.kind === 'refused' ? undefined : retry}
    />
  );
}
