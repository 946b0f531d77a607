import { isUnfilled } from '@domain/shift-status';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceholderScreen } from '@/components/layout';
import { useShift } from '@/lib/hooks/use-shift';
import { OpenShiftDetail } from '../components/OpenShiftDetail';
import { OwnShiftDetail } from '../components/OwnShiftDetail';

export function ShiftDetailScreen(): ReactElement {
  const { id, mode } = useLocalSearchParams<{ id: string; mode?: 'read-only' }>();
  const query = useShift(id);
  const shift = query.data;
  if (!shift)
    return (
      <PlaceholderScreen title="Shift" query={query} skeletonHeights={[60, 84, 84, 150, 100]} />
    );
  if (isUnfilled(shift.status)) return <OpenShiftDetail shift={shift} query={query} />;
  return <OwnShiftDetail shift={shift} query={query} isReadOnly={mode === 'read-only'} />;
}
