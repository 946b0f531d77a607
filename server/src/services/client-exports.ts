import type { RequestContext } from '../context.ts';
import type { ClientRow } from '../database/schema/clients.ts';
import type { ExportRange } from '../domain/export-range.ts';
import { toInstantRange, validateLocalDateRange } from '../domain/local-date-range.ts';
import { normalizeSearchText } from '../domain/text.ts';
import { assertValidFields } from '../errors.ts';
import type { FileContent } from '../files.ts';
import { defineDateTimeColumns, formatYesNo, streamCsv, type CsvColumn } from '../formats/csv.ts';
import { requireClient } from '../policies/records.ts';
import { recordAuditEvent, type AuditEntry } from './audit.ts';
import { iterateDeliveredSupports, type DeliveredSupport } from './supports-delivered.ts';

const MAX_FILE_NAME_WORDS = 4;

/** For example `record-zoe-nguyen-2027-01-01-to-2027-01-31`; only ASCII letters, digits and hyphens. */
function buildFileStem(prefix: string, client: ClientRow, { from, to }: ExportRange): string {
  const words = normalizeSearchText(client.preferredName).match(/[a-z0-9]{1,20}/g) ?? [];
  return [prefix, ...words.slice(0, MAX_FILE_NAME_WORDS), from, 'to', to].join('-');
}

/** Checks the request and audits it, before any byte is sent. */
function startClientExport(
  context: RequestContext,
  action: AuditEntry['action'],
  clientId: string,
  period: ExportRange,
): ClientRow {
  const client = requireClient(context, clientId);
  assertValidFields(validateLocalDateRange(period));
  recordAuditEvent(context, { action, entityId: client.id, newValues: period });
  return client;
}

function defineSupportColumns(client: ClientRow, timeZone: string): CsvColumn<DeliveredSupport>[] {
  return [
    { heading: 'Client', getValue: () => client.preferredName },
    { heading: 'Legal name', getValue: () => client.legalName },
    { heading: 'NDIS number', getValue: () => client.ndisNumber },
    ...defineDateTimeColumns<DeliveredSupport>('Start', (row) => row.start, timeZone),
    ...defineDateTimeColumns<DeliveredSupport>('End', (row) => row.end, timeZone),
    { heading: 'Worker name', getValue: (row) => row.workerName },
    { heading: 'Hours', getValue: (row) => row.hours },
    { heading: 'Kilometres', getValue: (row) => row.km },
    { heading: 'Sleepover', getValue: (row) => formatYesNo(row.sleepoverMin > 0) },
    { heading: 'Times from', getValue: (row) => row.source },
    { heading: 'Shift ID', getValue: (row) => row.shiftId },
  ];
}

export async function exportClientRecord(
  context: RequestContext,
  clientId: string,
  period: ExportRange,
): Promise<FileContent> {
  // Imported on first use, because PDFKit stays resident and most processes write no PDF.
  const { streamClientRecord } = await import('./client-record-pdf.ts');
  const client = startClientExport(context, 'client_record.exported', clientId, period);
  return {
    fileName: `${buildFileStem('record', client, period)}.pdf`,
    content: streamClientRecord(context, client, period),
  };
}

export function exportClientSupports(
  context: RequestContext,
  clientId: string,
  period: ExportRange,
): FileContent {
  const { timeZone } = context.organization;
  const client = startClientExport(context, 'client_supports.exported', clientId, period);
  const filter = { clientId: client.id, range: toInstantRange(period, timeZone) };
  return {
    fileName: `${buildFileStem('supports', client, period)}.csv`,
    content: streamCsv(
      defineSupportColumns(client, timeZone),
      iterateDeliveredSupports(context, filter),
    ),
  };
}
