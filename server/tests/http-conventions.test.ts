import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../src/app.ts';
import { setUpProvider } from './support/factories.ts';
import { createTestServer } from './support/test-server.ts';

describe('responses', () => {
  it('answers /health without a token', async () => {
    const server = await createTestServer();

    await server.anonymous.get('/health').expect(200, { status: 'ok' });
  });

  it.each(['/health', '/me', '/unknown'])(
    'marks %s as an uncacheable API response',
    async (url) => {
      const server = await createTestServer();

      const response = await server.anonymous.get(url);

      expect(response.headers).toMatchObject({
        'cache-control': 'no-store',
        'x-alongside-api': '1',
      });
    },
  );

  it('answers an unknown route with a JSON 404', async () => {
    const server = await createTestServer();

    const response = await server.anonymous.get('/unknown');

    expect([response.status, response.body.code]).toEqual([404, 'unknown_route']);
  });

  it('hides the cause of an internal error', async () => {
    const server = await createTestServer();
    server.database.$client.close();

    await server.anonymous.get('/health').expect(500, {
      code: 'internal_error',
      message: 'Something went wrong on our side. Try again.',
    });
  });

  it.each([
    ['https://office.example.org', 'https://office.example.org'],
    ['https://other.example.org', undefined],
  ])('answers the origin %s with the allowed origin %s', async (origin, expected) => {
    const { context } = await createTestServer();
    const config = { ...context.config, corsOrigins: ['https://office.example.org'] };

    const response = await supertest(createApp({ ...context, config }))
      .get('/health')
      .set('Origin', origin);

    expect(response.headers['access-control-allow-origin']).toBe(expected);
  });
});

describe('request input', () => {
  it('keys each field error by its field name', async () => {
    const server = await createTestServer();

    await server.anonymous.post('/auth/verify', { email: 'mia' }).expect(400, {
      code: 'invalid_field',
      message: 'Enter a valid email address.',
      fieldErrors: { email: 'Enter a valid email address.', code: 'This is required.' },
    });
  });

  it.each([
    ['{"email":', 'malformed_body'],
    ['null', 'malformed_body'],
    ['[]', 'invalid_field'],
    ['', 'invalid_field'],
  ])('answers the JSON body %j with 400 %s', async (body, code) => {
    const server = await createTestServer();

    const response = await supertest(server.baseUrl).post('/auth/code').type('json').send(body);

    expect([response.status, response.body.code]).toEqual([400, code]);
  });

  it('names the limit of a JSON body over 256 KB', async () => {
    const server = await createTestServer();

    await server.anonymous.post('/auth/code', { email: 'a'.repeat(256 * 1024) }).expect(413, {
      code: 'too_large',
      message: 'That is too much to send at once. The limit is 256 KB.',
    });
  });

  it('checks the session before the body', async () => {
    const server = await createTestServer();

    await server.anonymous.post('/notes', {}).expect(401);
  });

  it('answers invalid percent-encoding in a path with 400', async () => {
    const { worker } = await setUpProvider();

    await worker.api.post('/shifts/%E0%A4/clock', {}).expect(400);
  });

  it.each(['2027-02-30T00:00:00Z', '2027-01-11T09:00:00', '2027-01-11', '0001-01-01T00:00:00Z'])(
    'refuses the instant %s',
    async (from) => {
      const { worker } = await setUpProvider();

      const response = await worker.api.get('/shifts').query({ from, to: '2027-03-03T00:00:00Z' });

      expect(response.body.fieldErrors).toEqual({ from: 'Enter a valid date and time.' });
    },
  );

  it.each(['2027-01-17T22:30Z', '2027-01-18T09:00+10:30', '2027-01-18T09:00:00.000000+10:30'])(
    'reads the instant %s and returns it in UTC',
    async (deviceAt) => {
      const { worker, createShift } = await setUpProvider({ now: '2027-01-19T00:00Z' });
      const body = { shiftId: createShift().id, clientTempId: 'note-1', body: 'Lunch', deviceAt };

      const response = await worker.api.post('/notes', body);

      expect(response.body.createdAt).toBe('2027-01-17T22:30:00.000Z');
    },
  );
});

describe('request log', () => {
  it('holds the route pattern and status, and no token, id or text', async () => {
    const { server, worker, createShift } = await setUpProvider();

    await worker.api.post(`/shifts/${createShift().id}/clock?q=Jack`, { outsideReason: 'Seizure' });

    expect(server.logLines.map((line) => JSON.parse(line))).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: expect.any(Number),
        hostname: expect.any(String),
        method: 'POST',
        route: '/shifts/:id/clock',
        status: 400,
        durationMs: expect.any(Number),
        msg: 'request completed',
      },
    ]);
  });
});
