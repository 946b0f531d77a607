// Invented people. The phone numbers are those that ACMA reserves for fiction.
export const COORDINATORS = {
  grace: { name: 'Grace Nguyen', phone: '0491 570 006' },
  daniel: { name: 'Daniel Papadopoulos', phone: '0491 570 110' },
};

export const WORKERS = {
  mia: { name: 'Mia Tran', phone: '0491 570 157' },
  arjun: { name: 'Arjun Kapoor', phone: '0491 570 158' },
  leila: { name: 'Leila Haddad', phone: '0491 570 159' },
  tom: { name: 'Tom Brennan', phone: '0491 570 313' },
  sione: { name: 'Sione Fifita', phone: '0491 570 737' },
  zoe: { name: 'Zoë Nguyễn', phone: '0491 571 266' },
  hannah: { name: "Hannah O'Connor", phone: '0491 571 491' },
  kwame: { name: 'Kwame Mensah', phone: '0491 571 804' },
  isabel: { name: 'Isabel Ferreira', phone: '0491 572 549' },
  noah: { name: 'Noah Williams', phone: '0491 572 665' },
  mei: { name: 'Mei Lin Chen', phone: '0491 572 983' },
  ruby: { name: 'Ruby Callaghan', phone: '0491 573 770' },
};

export type WorkerKey = keyof typeof WORKERS;
export type UserKey = WorkerKey | keyof typeof COORDINATORS;

export function getDemoEmail(localPart: string): string {
  return `${localPart}@example.org`;
}

/** The accounts that the preview's panel offers. Leila works for two providers. */
export const DEMO_LOGIN_EMAILS = ['mia', 'grace', 'arjun', 'leila', 'new', 'new.worker'].map(
  getDemoEmail,
);
