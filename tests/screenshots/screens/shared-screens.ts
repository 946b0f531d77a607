import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { ROUTES } from '@/constants/routes';
import { fillField, ID_PLACEHOLDERS as IDS, type ScreenDefinition } from './screen-definition';

/** A new address each time, because the server limits the codes that one address can request. */
function fillUniqueEmail(page: Page): Promise<void> {
  const email = `mia.${randomUUID().slice(0, 4)}@example.org`;
  return page.getByRole('textbox', { name: 'Work email' }).fill(email);
}

export const SHARED_SCREENS: ScreenDefinition[] = [
  { name: 'sign-in', login: null, path: '/sign-in', fieldErrorSteps: ['Email me a code'] },
  {
    name: 'sign-in-code',
    login: null,
    path: '/sign-in',
    steps: [fillUniqueEmail, 'Email me a code'],
    fieldErrorSteps: [fillField('Sign-in code', '000000')],
  },
  { name: 'alerts', login: 'mia', path: ROUTES.alerts, query: 'list', emptyLogin: 'new.worker' },
  {
    name: 'new-incident',
    login: 'mia',
    path: ROUTES.newIncident(IDS.nextShift),
    fieldErrorSteps: ['Submit report'],
  },
  { name: 'settings', login: 'mia', path: ROUTES.settings, sheets: { 'sign-out': ['Sign out'] } },
  { name: 'sync', login: 'mia', path: ROUTES.sync },
  { name: 'not-found', login: 'mia', path: '/no-such-screen' },
  { name: 'menu', login: 'mia', path: ROUTES.settings, steps: ['Open menu'] },
];
