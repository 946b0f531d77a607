import type { Page } from '@playwright/test';

/** The accessible name of a control to press, or any other interaction. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface ScreenDefinition {
  /** The test's title and the first part of each file name. */
  name: string;
  /** The local part of a demo user's email address, or null for a signed-out screen. */
  login: string | null;
  /** May contain one of ID_PLACEHOLDERS. */
  path: string;
  /** Lead from `path` to the screen's loaded state. */
  steps?: Step[];
  /** Adds the loading, error and offline states. A `record` can also be not permitted. */
  query?: 'list' | 'record';
  /** A user for whom the screen has no data. */
  emptyLogin?: string;
  /** By sheet name, the steps that open it from the loaded state. */
  sheets?: Record<string, Step[]>;
  /** Submit the screen's form with invalid values. */
  fieldErrorSteps?: Step[];
}

/** Stand in a `path` for the ids of demo records, which differ on every run. */
export const ID_PLACEHOLDERS = {
  nextShift: ':nextShift',
  laterShift: ':laterShift',
  openShift: ':openShift',
  inProgressShift: ':inProgressShift',
  neverClockedShift: ':neverClockedShift',
  sentBackShift: ':sentBackShift',
  approvedShift: ':approvedShift',
  approvedTimesheet: ':approvedTimesheet',
  client: ':client',
  worker: ':worker',
  incident: ':incident',
};

export function fillField(label: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Previews `lines` as a CSV file, which saves nothing. */
export function chooseImportFile(lines: string[]): Step {
  return async (page) => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    const buffer = Buffer.from(lines.join('\n'));
    await (await fileChooser).setFiles({ name: 'People.csv', mimeType: 'text/csv', buffer });
    await page.getByRole('tablist', { name: 'Rows' }).waitFor();
  };
}
