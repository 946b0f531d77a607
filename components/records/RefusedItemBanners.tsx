import { formatCount } from '@domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useAppSelector } from '@/lib/hooks/use-app';

const BANNER_PROPS = {
  tone: 'danger',
  icon: 'alert-circle-outline',
  action: { label: 'Review', onPress: () => router.push(ROUTES.sync) },
} as const;

/**
 * The queue's failed items, or those of one shift. Each clock event has its own banner, because the
 * shift still shows it as recorded and pay depends on it.
 */
export function RefusedItemBanners({ shiftId }: { shiftId?: string }): ReactElement {
  const failedItems = useAppSelector(
    (state) =>
      state.sync.items.filter(
        (item) => item.status === 'failed' && (!shiftId || item.shiftId === shiftId),
      ),
    shallowEqual,
  );
  const clockItems = failedItems.filter((item) => item.type === 'clock');
  const otherItemCount = failedItems.length - clockItems.length;
  return (
    <>
      {clockItems.map(({ id, body, subject }) => (
        <Banner
          key={id}
          {...BANNER_PROPS}
          title={`Clock-${body.kind} couldn't send`}
          message={shiftId ? "Your coordinator doesn't have it." : subject}
        />
      ))}
      {otherItemCount > 0 && (
        <Banner
          {...BANNER_PROPS}
          title={`${formatCount(otherItemCount, 'item')} couldn't send`}
          message="Nothing is lost. It's still on this phone."
        />
      )}
    </>
  );
}
