import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentUser } from '@/lib/hooks/use-app';
import { useBackgroundRefresh } from '@/lib/session/use-background-refresh';

// A deep link gets the drawer behind it, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(drawer)' };

const WORKER_SCREENS = [
  'requests',
  'leave/new',
  'shifts/[id]/index',
  'shifts/[id]/note',
  'shifts/[id]/report',
  'shifts/[id]/timesheet',
  'timesheets/[id]',
];

export default function SignedInLayout(): ReactElement {
  const { role } = useCurrentUser();
  useBackgroundRefresh();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(drawer)" />
      <Stack.Protected guard={role === 'worker'}>
        {WORKER_SCREENS.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={role === 'coordinator'}>
        <Stack.Screen name="manage" />
      </Stack.Protected>
    </Stack>
  );
}
