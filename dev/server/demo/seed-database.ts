import type { AppContext } from '../../../server/src/context.ts';
import { planFeaturedShifts } from './featured-shifts.ts';
import { seedOtherOrganizations } from './other-organizations.ts';
import { seedProvider } from './provider.ts';
import { insertPlannedShifts } from './shift-plan.ts';
import { planWeeklyRoster } from './weekly-roster.ts';

/** Fills an empty database with demo data that is relative to `context.clock`. */
export async function seedDatabase(context: AppContext): Promise<void> {
  const provider = seedProvider(context);
  const featuredShifts = Object.values(planFeaturedShifts(provider));
  insertPlannedShifts(provider, [...featuredShifts, ...planWeeklyRoster(provider, featuredShifts)]);
  seedOtherOrganizations(context);
}
