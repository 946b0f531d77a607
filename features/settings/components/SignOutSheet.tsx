import { formatCount } from '@domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/forms';
import { Banner } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useAppRuntime, useAppSelector } from '@/lib/hooks/use-app';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { sessionManager } = useAppRuntime();
  const unsentCount = useAppSelector((state) => state.sync.items.length);

  function showUnsentItems(): void {
    onClose();
    router.push(ROUTES.sync);
  }

  return (
    <ConfirmSheet
      title="Sign out?"
      message="The roster and client details will be cleared from this phone until you sign in again."
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
      isDestructive
      onConfirm={() => sessionManager.signOut()}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={`${formatCount(unsentCount, "item hasn't", "items haven't")} been sent`}
          message="Nothing is lost, but nothing is sent until you sign in on this phone again."
          action={{ label: 'Review', onPress: showUnsentItems }}
        />
      )}
    </ConfirmSheet>
  );
}
