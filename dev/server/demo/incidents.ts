import { addMinutes } from '../../../server/src/domain/instant.ts';
import type { CreateIncidentBody } from '../../../server/src/schemas/incidents.ts';
import { reviewIncident } from '../../../server/src/services/incident-review.ts';
import { createIncident } from '../../../server/src/services/incidents.ts';
import { uploadPhoto } from '../../../server/src/services/photos.ts';
import { markIncidentReportable } from '../../../server/src/services/reportable-incidents.ts';
import type { FeaturedShifts } from './featured-shifts.ts';
import { drawGrabRailPhoto } from './incident-photo.ts';
import type { WorkerKey } from './people.ts';
import type { DemoProvider } from './provider.ts';

function reportIncident(
  { createContext }: DemoProvider,
  worker: WorkerKey,
  body: CreateIncidentBody,
): string {
  return createIncident(createContext(worker, addMinutes(body.occurredAt, 40)), body).record.id;
}

function seedReportableIncident(provider: DemoProvider, { withIncident }: FeaturedShifts): void {
  const incidentId = reportIncident(provider, 'kwame', {
    clientId: provider.clients.wei.id,
    shiftId: withIncident.id,
    occurredAt: addMinutes(withIncident.start, 135),
    location: "Front step of Wei's building",
    category: 'injury',
    severity: 'high',
    description:
      'Wei tripped on the step and landed on his left wrist, which swelled quickly. He did not hit his head.',
    actionTaken:
      'Applied an ice pack, checked his glucose (6.1) and called Lan and the on-call number. Took him to hospital.',
    witnesses: 'A neighbour from unit 10',
  });
  const awareAt = provider.getHoursAgo(3);
  const context = provider.createContext('grace', awareAt);
  reviewIncident(context, incidentId, {
    status: 'under_review',
    comment: 'Lan rang: the hospital has confirmed a fracture.',
  });
  markIncidentReportable(context, incidentId, { category: 'serious_injury', awareAt });
}

async function seedIncidentWithPhoto(
  provider: DemoProvider,
  { adjusted }: FeaturedShifts,
): Promise<void> {
  const incidentId = reportIncident(provider, 'hannah', {
    clientId: provider.clients.margaret.id,
    shiftId: adjusted.id,
    occurredAt: addMinutes(adjusted.start, 50),
    location: "Margaret's bathroom",
    category: 'property',
    severity: 'medium',
    description:
      'The grab rail beside the shower came away from the wall while I was cleaning it. Nobody was hurt.',
    actionTaken:
      'Put the shower chair in place and asked Margaret not to use the rail. Claire is booking a repair.',
  });
  await uploadPhoto(
    provider.createContext('hannah', addMinutes(adjusted.start, 91)),
    { parentType: 'incident', parentId: incidentId },
    { name: 'grab-rail.png', content: drawGrabRailPhoto() },
  );
}

function seedClosedIncident(provider: DemoProvider): void {
  const incidentId = reportIncident(provider, 'mia', {
    clientId: provider.clients.jack.id,
    occurredAt: provider.getInstant(-26, '09:40'),
    location: "Jack's kitchen",
    category: 'medication',
    severity: 'low',
    description: "One tablet was missing from the morning blister of Jack's Webster-pak.",
    actionTaken:
      'Rang the pharmacy, who delivered a new pack within the hour. Jack had his full dose and Anne was told.',
  });
  reviewIncident(provider.createContext('daniel', provider.getInstant(-25, '14:10')), incidentId, {
    status: 'closed',
    comment: 'A packing error. The pharmacy has added a second check.',
  });
}

export async function seedIncidents(
  provider: DemoProvider,
  featured: FeaturedShifts,
): Promise<void> {
  seedClosedIncident(provider);
  await seedIncidentWithPhoto(provider, featured);
  seedReportableIncident(provider, featured);
}
