import { setUpProvider } from './factories.ts';

/** Monday 18 to Wednesday 20 January 2027. */
export const ANNUAL_LEAVE = { type: 'annual', startDate: '2027-01-18', endDate: '2027-01-20' };
export const PARTIAL_DAY = { ...ANNUAL_LEAVE, endDate: '2027-01-18', partialDay: true, hours: 3 };

/** A provider whose worker has one pending application. */
export async function setUpLeave(body: object = ANNUAL_LEAVE) {
  const provider = await setUpProvider();
  const response = await provider.worker.api.post('/leave', body).expect(201);
  const leaveId: string = response.body.id;
  return { ...provider, leaveId, url: `/leave/${leaveId}` };
}
