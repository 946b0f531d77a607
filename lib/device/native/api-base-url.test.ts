import { resolveApiBaseUrl } from './api-base-url';

it("uses Metro's host in a development build", () => {
  expect(resolveApiBaseUrl(undefined, 'laptop.local:8081')).toBe('http://laptop.local:4000');
});

it('uses the configured address in a release build', () => {
  expect(resolveApiBaseUrl('https://roster.example.org/', '')).toBe('https://roster.example.org');
});

it('rejects a plain HTTP address in a release build', () => {
  expect(() => resolveApiBaseUrl('http://roster.example.org', '')).toThrow(
    'must be an https:// URL',
  );
});
