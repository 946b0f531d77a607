import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { setUpProvider } from './factories.ts';
import type { createApiClient } from './api-client.ts';

/** A low-severity injury at 8:30 am on 11 January. */
export function buildIncidentBody(overrides: object = {}) {
  return {
    clientTempId: randomUUID(),
    occurredAt: '2027-01-11T08:30:00+11:00',
    location: 'Kitchen',
    category: 'injury',
    severity: 'low',
    description: 'Jack cut his finger.',
    actionTaken: 'Applied a dressing.',
    ...overrides,
  };
}

/** A provider whose worker has reported one incident. */
export async function setUpIncident() {
  const provider = await setUpProvider();
  const { body } = await provider.worker.api.post('/incidents', buildIncidentBody()).expect(201);
  const incidentId: string = body.id;
  return { ...provider, incidentId, incidentPath: `/incidents/${incidentId}` };
}

export function createImage(width = 40, height = 20, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function uploadPhoto(
  { api }: { api: ReturnType<typeof createApiClient> },
  fields: { parentType: string; parentId: string; clientTempId?: string },
  content: Buffer,
) {
  return api
    .post('/photos')
    .field({ clientTempId: randomUUID(), ...fields })
    .attach('file', content, 'photo.jpg');
}
