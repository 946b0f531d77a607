import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { clients } from '../src/database/schema/clients.ts';
import { setUpProvider } from './support/factories.ts';
import { uploadFile } from './support/spreadsheets.ts';

const HEADER = ['Preferred name', 'Date of birth', 'Address', 'Goals'];
const ROWS = [
  [
    'Zoë O’Brien',
    '1998-03-04',
    'Unit 2, 14 Banksia St, Marrickville',
    'Work at the café\nLearn to swim',
  ],
  ['Renée', '1975-12-25', '3 Wattle Rd', 'Cook for the family and go to the shops'],
];
const EXPECTED_CLIENTS = [
  {
    preferredName: 'Zoë O’Brien',
    dob: '1998-03-04',
    address: 'Unit 2, 14 Banksia St, Marrickville',
    goals: 'Work at the café\nLearn to swim',
  },
  {
    preferredName: 'Renée',
    dob: '1975-12-25',
    address: '3 Wattle Rd',
    goals: 'Cook for the family and go to the shops',
  },
];
const TABLE = [HEADER, ...ROWS];
const CLEAN_CSV = Papa.unparse(TABLE, { newline: '\n' });

function replaceHeader(header: string[]) {
  return Papa.unparse([header, ...ROWS]);
}

async function importClientFile(content: Buffer | string) {
  const { server, coordinator } = await setUpProvider();
  await uploadFile(coordinator, '/imports/clients', content).expect(200);
  const { preferredName, dob, address, goals } = clients;
  // The first client is the one that the provider starts with.
  return server.database
    .select({ preferredName, dob, address, goals })
    .from(clients)
    .all()
    .slice(1);
}

async function previewClientFile(content: Buffer | string) {
  const { coordinator } = await setUpProvider();
  return uploadFile(coordinator, '/imports/clients?dryRun=true', content);
}

async function createWorkbookWithSheetXml(sheetData: string) {
  const entries = unzipSync(await writeXlsxFile(TABLE).toBuffer());
  entries['xl/worksheets/sheet1.xml'] = strToU8(
    `<worksheet><sheetData>${sheetData}</sheetData></worksheet>`,
  );
  return Buffer.from(zipSync(entries, { level: 1 }));
}

describe('a client file as people save it', () => {
  it.each<[string, Buffer | string]>([
    ['commas, UTF-8, LF and a quoted line break', CLEAN_CSV],
    ['semicolons', Papa.unparse(TABLE, { delimiter: ';' })],
    ['tabs', Papa.unparse(TABLE, { delimiter: '\t' })],
    ['a UTF-8 byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['UTF-16 LE', iconv.encode(CLEAN_CSV, 'utf16le', { addBOM: true })],
    ['UTF-16 BE', iconv.encode(CLEAN_CSV, 'utf16be', { addBOM: true })],
    ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    [
      'headings in another case',
      replaceHeader(['PREFERRED NAME', 'date of birth', 'aDDress', 'GOALS']),
    ],
    [
      'spaces around headings',
      replaceHeader([' Preferred  name ', 'Date of birth ', ' Address', 'Goals']),
    ],
    ['common headings', replaceHeader(['Client name', 'D.O.B.', 'Home address', 'NDIS goals'])],
    ['columns in another order', Papa.unparse(TABLE.map((row) => row.toReversed()))],
    ['a title above the header', `Client list 2027\n\n${CLEAN_CSV}`],
    ['a title above semicolons', `Client list 2027\n\n${Papa.unparse(TABLE, { delimiter: ';' })}`],
    ['empty rows', Papa.unparse(TABLE.flatMap((row) => [['', '', '', ''], row, []]))],
    ['a repeated header', Papa.unparse(ROWS.flatMap((row) => [HEADER, row]))],
    ['an extra column', Papa.unparse(TABLE.map((row) => ['Region', ...row]))],
    ['a no-break space', CLEAN_CSV.replace('3 Wattle', '3\u00A0Wattle')],
    ['an invisible character', CLEAN_CSV.replace('Renée', 'Renée\u200B')],
    ['dates as 4/3/1998', CLEAN_CSV.replace('1998-03-04', '4/3/1998')],
    ['dates as 04-03-1998', CLEAN_CSV.replace('1998-03-04', '04-03-1998')],
    ['dates as 4 Mar 1998', CLEAN_CSV.replace('1998-03-04', '4 Mar 1998')],
  ])('reads a CSV file with %s', async (_form, content) => {
    expect(await importClientFile(content)).toEqual(EXPECTED_CLIENTS);
  });

  it('reads XLSX date cells', async () => {
    const rows = ROWS.map(([name, dob = '', ...others]) => [name, new Date(dob), ...others]);
    const workbook = await writeXlsxFile([HEADER, ...rows], {
      dateFormat: 'dd/mm/yyyy',
    }).toBuffer();

    expect(await importClientFile(workbook)).toEqual(EXPECTED_CLIENTS);
  });

  it('finds the table on a later XLSX sheet, beneath a title', async () => {
    const workbook = await writeXlsxFile([
      { sheet: 'Read me', data: [['Kept by the office']] },
      { sheet: 'Clients', data: [['Client list'], [], ...TABLE] },
    ]).toBuffer();

    expect(await importClientFile(workbook)).toEqual(EXPECTED_CLIENTS);
  });

  it('numbers XLSX rows as the spreadsheet does', async () => {
    const workbook = await writeXlsxFile([[], ['Client list'], [], ...TABLE]).toBuffer();

    const { body } = await previewClientFile(workbook);

    expect(body.newRows).toMatchObject([{ rowNumber: 5 }, { rowNumber: 6 }]);
  });
});

describe('a file that cannot be imported', () => {
  it.each<[string, Buffer | string, string]>([
    ['no content', '\n\n', 'That file is empty.'],
    ['only a header', HEADER.join(), 'That file has headings but no rows under them.'],
    [
      'no header',
      Papa.unparse(ROWS),
      'No row has the headings “Preferred name”, “Date of birth” and “Address”. Put them in the first row, or start from the template.',
    ],
    [
      'a missing column',
      'Name,Address\nZoe,1 High St',
      'Row 1 needs a column for “Date of birth”. Add it, or start from the template.',
    ],
    [
      'a repeated heading',
      replaceHeader(['Name', 'DOB', 'Address', 'Address']),
      'Row 1 has two columns named “Address”. Rename or remove one.',
    ],
    [
      'an unclosed quote',
      'Name,DOB,Address\nZoe,4/3/1998,"1 High St\nAl,4/3/1998,2 High St',
      'Row 2 has a quotation mark (") that is not closed properly. Fix or remove it.',
    ],
    [
      'the .xls format',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      'That file could not be read. Save it as CSV UTF-8, or as .xlsx with no password, and try again.',
    ],
    [
      'a damaged archive',
      Buffer.from('504b03040000', 'hex'),
      'That file could not be read. Save it as CSV UTF-8, or as .xlsx with no password, and try again.',
    ],
  ])('names the cause for a file with %s', async (_form, content, message) => {
    const { body } = await previewClientFile(content);

    expect(body.fieldErrors).toEqual({ file: message });
  });

  it('refuses a workbook with two sheets that could be imported', async () => {
    const workbook = await writeXlsxFile([
      { sheet: 'Current', data: TABLE },
      { sheet: 'Former', data: TABLE },
    ]).toBuffer();

    const { body } = await previewClientFile(workbook);

    expect(body.message).toBe(
      'The sheets “Current” and “Former” could both be imported. Save the one you want as its own file.',
    );
  });

  it('refuses a small workbook that inflates past the limit', async () => {
    const workbook = await createWorkbookWithSheetXml(' '.repeat(33 * 1024 * 1024));

    expect((await previewClientFile(workbook)).status).toBe(413);
  });

  it('refuses a workbook whose one distant cell would exhaust the heap', async () => {
    const workbook = await createWorkbookWithSheetXml(
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    );

    expect((await previewClientFile(workbook)).status).toBe(413);
  });

  it('names the limit for 10,001 rows', async () => {
    const { body } = await previewClientFile(
      `Name,DOB,Address\n${'Zoe,4/3/1998,1 High St\n'.repeat(10_001)}`,
    );

    expect(body.message).toBe('That file has too many rows. The limit is 10,000.');
  });

  it('names the limit for a file over 5 MB', async () => {
    const { body } = await previewClientFile(Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));

    expect(body.message).toBe('That file is too large. The limit is 5 MB.');
  });
});
