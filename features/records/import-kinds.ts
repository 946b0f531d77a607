import type { IconName } from '@/components/ui';
import { ROUTES } from '@/constants/routes';

export type ImportKind = 'clients' | 'users';

interface ImportKindText {
  title: string;
  icon: IconName;
  /** The singular and plural of one row. */
  nouns: [string, string];
  requiredColumns: string;
  optionalColumns: string;
  matching: string;
  listLink: { label: string; href: string };
}

export const IMPORT_KINDS: Record<ImportKind, ImportKindText> = {
  clients: {
    title: 'Import clients',
    icon: 'people-outline',
    nouns: ['client', 'clients'],
    requiredColumns: 'Preferred name, date of birth (day before month) and address.',
    optionalColumns:
      'Suburb, legal name, NDIS number, latitude, longitude, support needs, communication, medical alerts, emergency contact and goals.',
    matching: 'A client with the same preferred name and date of birth is left as they are.',
    listLink: { label: 'See clients', href: ROUTES.clients },
  },
  users: {
    title: 'Import workers',
    icon: 'id-card-outline',
    nouns: ['person', 'people'],
    requiredColumns: 'Name and email.',
    optionalColumns: 'Role (worker or coordinator), phone and payroll ID.',
    matching: 'A person with the same email is left as they are.',
    listLink: { label: 'See the team', href: ROUTES.team },
  },
};
