import type { AppContext } from '../../../server/src/context.ts';
import { seedAlerts } from './alerts.ts';
import { planFeaturedShifts, type FeaturedShifts } from './featured-shifts.ts';
import { insertHistory } from './history.ts';
import { seedIncidents } from './incidents.ts';
import { seedLeave } from './leave.ts';
import { seedOtherOrganizations } from './other-organizations.ts';
import { seedProvider, type DemoProvider } from './provider.ts';
import { seedFeaturedWork, submitShiftWork } from './recent-work.ts';
import { seedRosterChanges } from './roster-changes.ts';
import { insertPlannedShifts } from './shift-plan.ts';
import { buildShiftWork } from './shift-work.ts';
import { seedWeeklyRoster } from './weekly-roster.ts';
import { seedAvailability, seedCredentials } from './worker-details.ts';

/** The timesheets of shifts that ended within this time still wait for approval. */
const APPROVAL_DELAY_HOURS = 48;

function seedShifts(provider: DemoProvider, featured: FeaturedShifts): void {
  const featuredShifts = Object.values(featured);
  const regularWork = seedWeeklyRoster(provider, featuredShifts).map(buildShiftWork);
  const approvedUntil = provider.getHoursAgo(APPROVAL_DELAY_HOURS);
  const approvedWork = regularWork.filter(({ shift }) => shift.end < approvedUntil);
  const currentWork = regularWork.filter(({ shift }) => shift.end >= approvedUntil);

  insertHistory(provider, approvedWork);
  insertPlannedShifts(provider, [...featuredShifts, ...currentWork.map(({ shift }) => shift)]);
  for (const work of currentWork) submitShiftWork(provider, work);
  seedFeaturedWork(provider, featured);
}

/** Fills an empty database with demo data that is relative to `context.clock`. */
export async function seedDatabase(context: AppContext): Promise<void> {
  const provider = seedProvider(context);
  const featured = planFeaturedShifts(provider);
  seedCredentials(provider);
  seedAvailability(provider);
  seedShifts(provider, featured);
  seedLeave(provider);
  seedRosterChanges(provider, featured);
  await seedIncidents(provider, featured);
  seedAlerts(provider, featured);
  seedOtherOrganizations(context);
}
