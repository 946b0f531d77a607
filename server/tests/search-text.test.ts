import { describe, expect, it } from 'vitest';
import { setUpProvider } from './support/factories.ts';

describe.each(['%', '_', "'", '"', '\\', '🙂'])('a search for %s', (character) => {
  const name = `Sam ${character} O.`;
  const query = `search=${encodeURIComponent(character)}`;

  it('matches only the client whose name holds it', async () => {
    const { coordinator, createClient } = await setUpProvider();
    createClient({ preferredName: name });

    expect((await coordinator.api.get(`/clients?${query}`)).body.items).toMatchObject([
      { preferredName: name },
    ]);
  });

  it('matches only the user whose name holds it', async () => {
    const { coordinator, createUser } = await setUpProvider();
    createUser({ name });

    expect((await coordinator.api.get(`/users?${query}`)).body.items).toMatchObject([{ name }]);
  });

  it('matches only the past shift whose client holds it', async () => {
    const { worker, createClient, createShift } = await setUpProvider({
      now: '2027-01-12T09:00+11:00',
    });
    createShift();
    createShift({
      clientId: createClient({ preferredName: name }).id,
      start: '2027-01-10T09:00+11:00',
      end: '2027-01-10T13:00+11:00',
    });

    expect((await worker.api.get(`/shifts/past?${query}`)).body.items).toMatchObject([
      { client: { preferredName: name } },
    ]);
  });
});
