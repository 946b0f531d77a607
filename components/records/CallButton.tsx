import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { useDeviceServices } from '@/lib/hooks/use-app';

export function CallButton({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const { system } = useDeviceServices();
  return (
    <IconButton
      variant="primary"
      icon="call"
      label={`Call ${phoneNumber}`}
      onPress={() => system.callPhoneNumber(phoneNumber)}
    />
  );
}
