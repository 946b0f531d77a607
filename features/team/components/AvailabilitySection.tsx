import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SectionPlaceholder } from '@/components/layout';
import { AvailabilitySummary } from '@/components/records/AvailabilitySummary';
import { Button, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';

export function AvailabilitySection({ workerId }: { workerId: string }): ReactElement {
  const query = useCachedQuery('getAvailability', { id: workerId });
  return (
    <Section
      title="Availability"
      accessory={
        <Button
          variant="text"
          label="Record leave"
          onPress={() => router.push(ROUTES.recordLeave(workerId))}
        />
      }
    >
      {query.data ? (
        <AvailabilitySummary periods={query.data.periods} />
      ) : (
        <SectionPlaceholder query={query} skeletonHeights={[72]} />
      )}
    </Section>
  );
}
