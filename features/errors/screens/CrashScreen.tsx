import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { MessagePage } from '../components/MessagePage';

/** The error's message is not shown, since it may quote a care record. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessagePage
      icon="construct-outline"
      title="Something went wrong"
      message="Anything you've saved is still on this phone. If it keeps happening, close and reopen the app."
      action={{ label: 'Try again', onPress: () => void retry() }}
    />
  );
}
