import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { prepareDataDirectory } from '../src/adapters/data-directory.ts';
import { parseConfig, parseDataDirectory } from '../src/config.ts';
// The server loads this module too, and it changes the default messages of every schema.
import '../src/schemas/fields.ts';
import { createTemporaryDirectory } from './support/temporary-directory.ts';

const REQUIRED_SETTINGS = {
  SMTP_URL: 'smtps://user:secret@smtp.example.org:465',
  MAIL_FROM: 'Alongside <roster@example.org>',
  PUBLIC_URL: 'https://roster.example.org',
};

describe('parseConfig', () => {
  it('applies the documented defaults', () => {
    expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      dataDirectory: './data',
      trustedProxyCount: 0,
      corsOrigins: [],
      logLevel: 'info',
    });
  });

  it('treats an empty setting as unset', () => {
    const environment = { ...REQUIRED_SETTINGS, PORT: '', HOST: '', LOG_LEVEL: '' };

    expect(parseConfig(environment)).toEqual(parseConfig(REQUIRED_SETTINGS));
  });

  it('names every missing setting at once', () => {
    expect(() => parseConfig({})).toThrow(/SMTP_URL.*MAIL_FROM.*PUBLIC_URL/);
  });

  it.each([
    ['SMTP_URL', 'smtp.example.org', 'must be an smtp:// or smtps:// URL'],
    ['MAIL_FROM', 'Alongside', 'must be an email address'],
    ['PUBLIC_URL', 'roster.example.org', 'must be an http:// or https:// URL'],
    ['PORT', 'http', 'must be an integer from 0 to 65535'],
    ['PORT', '70000', 'must be an integer from 0 to 65535'],
    ['TRUST_PROXY', 'true', 'must be the number of reverse proxies'],
    ['LOG_LEVEL', 'verbose', 'must be one of fatal, error, warn, info, debug, trace, silent'],
  ])('says what %s must be when it is "%s"', (name, value, expected) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
      new Error(`Invalid settings. ${name}: ${expected}`),
    );
  });

  it('splits CORS_ORIGINS on commas', () => {
    const CORS_ORIGINS = 'https://a.example.org, https://b.example.org,';

    expect(parseConfig({ ...REQUIRED_SETTINGS, CORS_ORIGINS }).corsOrigins).toEqual([
      'https://a.example.org',
      'https://b.example.org',
    ]);
  });
});

describe('the data directory', () => {
  it('takes the default when DATA_DIRECTORY is empty', () => {
    expect(parseDataDirectory({ DATA_DIRECTORY: '' })).toBe('./data');
  });

  it('names the path and the error code when it cannot be created', () => {
    const filePath = path.join(createTemporaryDirectory(), 'file');
    writeFileSync(filePath, '');

    expect(() => prepareDataDirectory(`${filePath}/data`)).toThrow(
      `DATA_DIRECTORY "${filePath}/data" is not writable (ENOTDIR)`,
    );
  });
});
