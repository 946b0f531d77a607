import type { ExportRange } from '@domain/export-range';
import { validateLocalDateRange } from '@domain/local-date-range';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ExportRangeFields, FormScreen } from '@/components/forms';
import { PlaceholderScreen } from '@/components/layout';
import { ClientAvatar } from '@/components/records/ClientAvatar';
import { AppText, Banner, ListRow, RadioRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatNdisNumber } from '@/lib/format/names';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToday } from '@/lib/hooks/use-now';
import { useShareDownload } from '@/lib/hooks/use-share-download';
import { getRecentMonths, listAuditPresets } from '../audit-ranges';

const TITLE = 'Client record';

export function ClientRecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery('getClient', { id });
  const today = useToday();
  const shareDownload = useShareDownload();
  const [exportKind, setExportKind] = useState<'record' | 'supports'>('record');
  const form = useAppForm<ExportRange>({
    defaultValues: getRecentMonths(today, 3),
    validate: validateLocalDateRange,
    onSubmit: (range) =>
      shareDownload({
        url: `/exports/clients/${encodeURIComponent(id)}/${exportKind}`,
        params: range,
      }),
  });
  const client = query.data;
  if (!client)
    return <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[70, 160, 150]} />;

  const missingFields = [
    !client.legalName && 'legal name',
    !client.ndisNumber && 'NDIS number',
  ].filter(Boolean);
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitIcon="share-outline"
      submitLabel={exportKind === 'record' ? 'Export PDF' : 'Export CSV'}
    >
      <RowGroup>
        <ListRow
          leading={<ClientAvatar client={client} />}
          title={client.preferredName}
          subtitle={[client.legalName, client.ndisNumber && formatNdisNumber(client.ndisNumber)]
            .filter(Boolean)
            .join('\n')}
        />
      </RowGroup>
      {missingFields.length > 0 && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          title={`No ${missingFields.join(' or ')} yet`}
          message="An auditor will expect both."
          action={{ label: 'Edit', onPress: () => router.push(ROUTES.editClient(id)) }}
        />
      )}
      <Section title="Dates">
        <ExportRangeFields form={form} presets={listAuditPresets(today)} />
      </Section>
      <Section title="What to export">
        <RowGroup>
          <RadioRow
            label="Full record"
            description="A PDF with reports, notes and incidents"
            isSelected={exportKind === 'record'}
            onSelect={() => setExportKind('record')}
          />
          <RadioRow
            label="Supports delivered"
            description="A CSV with each shift and its hours"
            isSelected={exportKind === 'supports'}
            onSelect={() => setExportKind('supports')}
          />
        </RowGroup>
        <AppText variant="caption" tone="muted">
          This holds health information. The export is logged with your name.
        </AppText>
      </Section>
    </FormScreen>
  );
}
