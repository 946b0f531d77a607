import { setImmediate } from 'node:timers/promises';
import type { RequestContext } from '../context.ts';
import type { ClientRow } from '../database/schema/clients.ts';
import type { ExportRange } from '../domain/export-range.ts';
import { toInstantRange } from '../domain/local-date-range.ts';
import { formatCount } from '../domain/text.ts';
import { formatDateWithYear, formatTime, formatTimeRange } from '../domain/time-format.ts';
import { PdfWriter, type PdfColumn } from '../formats/pdf-writer.ts';
import { listRecordedNotes, listRecordedReports } from '../repositories/client-record.ts';
import { listRegisteredIncidents } from '../repositories/incident-register.ts';
import {
  describeIncident,
  describeNote,
  describeReport,
  formatRecordDate,
  formatRecordDateTime,
  type RecordEntry,
} from './client-record-entries.ts';
import { iterateBatches } from './export-batches.ts';
import { iterateDeliveredSupports, type DeliveredSupport } from './supports-delivered.ts';

const SUPPORT_COLUMNS: PdfColumn[] = [
  { heading: 'Date', width: 74 },
  { heading: 'Time', width: 136 },
  { heading: 'Worker', width: 125 },
  { heading: 'Times from', width: 108 },
  { heading: 'Hours', width: 52, align: 'right' },
];

/** Yields the output so far. Text layout is slow, so other requests run after every record. */
async function* flushOutput(writer: PdfWriter): AsyncGenerator<Buffer> {
  yield writer.readOutput();
  await setImmediate();
}

function formatSupportCells(support: DeliveredSupport, timeZone: string): string[] {
  const { start, end, workerName, source, hours, sleepoverMin } = support;
  const times = end ? formatTimeRange(start, end, timeZone) : `From ${formatTime(start, timeZone)}`;
  return [
    formatRecordDate(start, timeZone),
    sleepoverMin > 0 ? `${times}\nSleepover` : times,
    workerName,
    source,
    hours?.toFixed(2) ?? '–',
  ];
}

async function* writeSupports(
  writer: PdfWriter,
  batches: AsyncIterable<DeliveredSupport[]>,
  timeZone: string,
): AsyncGenerator<Buffer> {
  writer.writeHeading('Supports delivered');
  let shiftCount = 0;
  let totalHours = 0;
  for await (const supports of batches) {
    if (shiftCount === 0) {
      writer.writeText(
        'Hours are to the nearest quarter, and leave out recorded breaks and sleepover periods.',
        'muted',
        8,
      );
      writer.writeTableHeader(SUPPORT_COLUMNS);
    }
    for (const support of supports) {
      writer.writeTableRow(SUPPORT_COLUMNS, formatSupportCells(support, timeZone));
      shiftCount += 1;
      totalHours += support.hours ?? 0;
      yield* flushOutput(writer);
    }
  }
  const totalCells = ['Total', formatCount(shiftCount, 'shift'), '', '', totalHours.toFixed(2)];
  if (shiftCount > 0) writer.writeTableRow(SUPPORT_COLUMNS, totalCells, 'strong');
  else writer.writeText('None in this period.', 'muted');
}

async function* writeEntries<Row>(
  writer: PdfWriter,
  heading: string,
  batches: AsyncIterable<Row[]>,
  describeRow: (row: Row) => RecordEntry,
): AsyncGenerator<Buffer> {
  writer.writeHeading(heading);
  let isEmpty = true;
  for await (const rows of batches) {
    isEmpty = false;
    for (const { title, fields } of rows.map(describeRow)) {
      writer.writeEntryTitle(title);
      writer.writeFields(fields);
      yield* flushOutput(writer);
    }
  }
  if (isEmpty) writer.writeText('None in this period.', 'muted');
}

/** Starts the document with the provider, the client's identity and the period. */
function startDocument(
  { clock, organization, caller }: RequestContext,
  client: ClientRow,
  { from, to }: ExportRange,
): PdfWriter {
  const now = clock.now();
  const name = client.legalName || client.preferredName;
  const period = `${formatDateWithYear(from)} to ${formatDateWithYear(to)}`;
  const writer = new PdfWriter(
    { Title: `Client record: ${name}`, Author: organization.name, CreationDate: new Date(now) },
    `Confidential  ·  ${name}  ·  ${period}`,
  );
  writer.writeText(organization.name, 'overline');
  writer.writeText(name, 'title', 0);
  writer.writeText(`Client record, ${period}`, 'muted', 8);
  writer.writeEntryTitle('Details');
  writer.writeFields([
    ['Legal name', client.legalName || 'Not recorded'],
    ['Preferred name', client.preferredName],
    ['NDIS number', client.ndisNumber || 'Not recorded'],
    ['Date of birth', formatDateWithYear(client.dob)],
    ['Address', client.address],
    ['Prepared by', `${caller.name}, ${formatRecordDateTime(now, organization.timeZone)}`],
    ['Time zone', organization.timeZone.replaceAll('_', ' ')],
  ]);
  return writer;
}

export async function* streamClientRecord(
  context: RequestContext,
  client: ClientRow,
  period: ExportRange,
): AsyncGenerator<Buffer | string> {
  const { database } = context;
  const { id: orgId, timeZone } = context.organization;
  const filter = { clientId: client.id, range: toInstantRange(period, timeZone) };
  const incidents = iterateBatches(
    (page) => listRegisteredIncidents(database, orgId, filter, page),
    (incident) => incident.occurredAt,
  );
  const reports = iterateBatches(
    (page) => listRecordedReports(database, orgId, filter, page),
    (report) => report.start,
  );
  const notes = iterateBatches(
    (page) => listRecordedNotes(database, orgId, filter, page),
    (note) => note.createdAt,
  );

  const writer = startDocument(context, client, period);
  yield* writeSupports(writer, iterateDeliveredSupports(context, filter), timeZone);
  yield* writeEntries(writer, 'Shift reports', reports, (row) => describeReport(row, timeZone));
  yield* writeEntries(writer, 'Shift notes', notes, (row) => describeNote(row, timeZone));
  yield* writeEntries(writer, 'Incidents', incidents, (row) => describeIncident(row, timeZone));
  // Pages are sent before their number is known, so this line shows that none is missing at the end.
  writer.writeEntryTitle('End of record');
  yield* writer.finish();
}
