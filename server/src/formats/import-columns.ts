import type { Role } from '../domain/enums.ts';
import { normalizeSearchText } from '../domain/text.ts';
import { parseDateCell } from './date-cell.ts';
import type { ImportColumn, ParsedCell } from './import-table.ts';

const NAME_PARTS = [
  ['First name', 'Given name', 'Given names'],
  ['Last name', 'Surname', 'Family name'],
];

const ROLES_BY_LABEL = new Map<string, Role>([
  ['worker', 'worker'],
  ['support worker', 'worker'],
  ['disability support worker', 'worker'],
  ['coordinator', 'coordinator'],
  ['co-ordinator', 'coordinator'],
]);

function parseRoleCell(cell: string): ParsedCell {
  const role = ROLES_BY_LABEL.get(normalizeSearchText(cell));
  return role
    ? { value: role }
    : { problem: 'Write “Worker” or “Coordinator”, or leave it empty.' };
}

function parseDegreesCell(cell: string): ParsedCell {
  const text = cell.replace(',', '.').replace('\u2212', '-');
  return /^[+-]?\d+(\.\d+)?$/.test(text)
    ? { value: Number(text) }
    : { problem: 'Write this as a decimal number, like -33.8688.' };
}

/** A spreadsheet treats 0491570156 as a number and drops its leading zero. */
function parsePhoneCell(cell: string): ParsedCell {
  return { value: /^[23478]\d{8}$/.test(cell) ? `0${cell}` : cell };
}

export const CLIENT_COLUMNS: ImportColumn[] = [
  {
    field: 'preferredName',
    heading: 'Preferred name',
    aliases: [
      'Known as',
      'Name',
      'Client name',
      'Participant name',
      'Full name',
      'Client',
      'Participant',
    ],
    parts: NAME_PARTS,
    isRequired: true,
  },
  {
    field: 'dob',
    heading: 'Date of birth',
    aliases: ['DOB', 'Birth date', 'Birthday'],
    isRequired: true,
    parseCell: parseDateCell,
  },
  {
    field: 'address',
    heading: 'Address',
    aliases: ['Street address', 'Home address', 'Residential address'],
    isRequired: true,
  },
  { field: 'suburb', heading: 'Suburb', aliases: ['Suburb/town', 'Town', 'City'] },
  {
    field: 'legalName',
    heading: 'Legal name',
    aliases: ['Full legal name', 'Full name'],
    parts: NAME_PARTS,
  },
  {
    field: 'ndisNumber',
    heading: 'NDIS number',
    aliases: ['NDIS', 'NDIS no', 'NDIS ID', 'Participant number'],
  },
  { field: 'lat', heading: 'Latitude', aliases: ['Lat'], parseCell: parseDegreesCell },
  {
    field: 'lng',
    heading: 'Longitude',
    aliases: ['Lng', 'Lon', 'Long'],
    parseCell: parseDegreesCell,
  },
  {
    field: 'supportNeeds',
    heading: 'Support needs',
    aliases: ['Needs', 'Supports'],
    isMerged: true,
  },
  {
    field: 'communication',
    heading: 'Communication',
    aliases: ['Communication needs'],
    isMerged: true,
  },
  {
    field: 'medicalAlerts',
    heading: 'Medical alerts',
    aliases: [
      'Medical alert',
      'Medical',
      'Medical conditions',
      'Medical notes',
      'Alerts',
      'Allergies',
      'Allergy',
    ],
    isMerged: true,
  },
  {
    field: 'emergencyContact',
    heading: 'Emergency contact',
    aliases: ['Next of kin'],
    isMerged: true,
  },
  { field: 'goals', heading: 'Goals', aliases: ['Goal', 'NDIS goals'], isMerged: true },
];

export const USER_COLUMNS: ImportColumn[] = [
  {
    field: 'name',
    heading: 'Name',
    aliases: ['Full name', 'Worker name', 'Employee name', 'Staff name', 'Worker', 'Employee'],
    parts: NAME_PARTS,
    isRequired: true,
  },
  { field: 'email', heading: 'Email', aliases: ['Email address', 'Work email'], isRequired: true },
  { field: 'role', heading: 'Role', aliases: [], parseCell: parseRoleCell },
  {
    field: 'phone',
    heading: 'Phone',
    aliases: ['Mobile', 'Mobile number', 'Mobile phone', 'Phone number', 'Contact number'],
    parseCell: parsePhoneCell,
  },
  {
    field: 'payrollId',
    heading: 'Payroll ID',
    aliases: ['Payroll number', 'Payroll no', 'Employee ID', 'Employee number', 'Staff ID'],
  },
];
