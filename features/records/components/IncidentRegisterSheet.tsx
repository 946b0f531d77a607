import type { ExportRange } from '@domain/export-range';
import { validateLocalDateRange } from '@domain/local-date-range';
import type { ReactElement } from 'react';
import { ExportRangeFields, FormSheet } from '@/components/forms';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToday } from '@/lib/hooks/use-now';
import { useShareDownload } from '@/lib/hooks/use-share-download';
import { getRecentMonths, listAuditPresets } from '../audit-ranges';

export function IncidentRegisterSheet({ onClose }: { onClose(): void }): ReactElement {
  const today = useToday();
  const shareDownload = useShareDownload();
  const form = useAppForm<ExportRange>({
    defaultValues: getRecentMonths(today, 12),
    validate: validateLocalDateRange,
    async onSubmit(range) {
      await shareDownload({ url: '/exports/incidents', params: range });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      submitLabel="Export register"
      submitIcon="share-outline"
      title="Incident register"
      subtitle="Each incident with its review and any NDIS Commission notification, as a CSV file."
      onClose={onClose}
    >
      <ExportRangeFields form={form} presets={listAuditPresets(today)} />
    </FormSheet>
  );
}
