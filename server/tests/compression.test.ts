import { expect, it } from 'vitest';
import { setUpProvider } from './support/factories.ts';

async function requestUserList(acceptEncoding: string) {
  const { coordinator, createUser } = await setUpProvider();
  for (let count = 0; count < 10; count += 1) createUser();
  return coordinator.api.get('/users').set('Accept-Encoding', acceptEncoding).expect(200);
}

it('compresses a long JSON response for a client that accepts gzip', async () => {
  const response = await requestUserList('gzip, deflate, br');

  expect(response.headers['content-encoding']).toBe('gzip');
});

it('sends a long JSON response uncompressed to a client that refuses gzip', async () => {
  const response = await requestUserList('identity');

  expect(response.headers['content-encoding']).toBeUndefined();
});
