import type { ReactElement } from 'react';
import { CredentialList } from '@/components/records/CredentialList';
import { AppText, Banner, Section, Skeleton } from '@/components/ui';
import { describeFailure } from '@/lib/format/failure';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';

export function CredentialsSection({ workerId }: { workerId: string }): ReactElement {
  const { data, failure, refetch } = useCachedQuery('listCredentials', { id: workerId });
  return (
    <Section title="Your credentials" variant="overline">
      {data && <CredentialList credentials={data.items} />}
      {!data && !failure && <Skeleton heights={[132]} />}
      {!data && failure && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Couldn't load your credentials"
          message={describeFailure(failure)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      <AppText variant="caption" tone="muted">
        When you renew one, send it to your coordinator to record.
      </AppText>
    </Section>
  );
}
