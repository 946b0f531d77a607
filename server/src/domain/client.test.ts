import { describe, expect, it } from 'vitest';
import { parseCoordinates, validateNdisNumber } from './client.ts';

describe('parseCoordinates', () => {
  it.each([
    '-33.8688, 151.2093',
    ' -33.8688,151.2093\n',
    '-33.8688 151.2093',
    '(-33.8688, 151.2093)',
    '\u221233.8688, +151.2093',
    '33.8688° S, 151.2093° E',
  ])('parses %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.8688, lng: 151.2093 });
  });

  it('keeps full precision', () => {
    expect(parseCoordinates('-33.868812345678, 151.209312345678')).toEqual({
      lat: -33.868812345678,
      lng: 151.209312345678,
    });
  });

  it.each([
    '',
    '-33.8688',
    '151.2093, -33.8688',
    '-33, 181',
    '-33,8688, 151,2093',
    '14 Banksia St',
  ])('returns null for %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('validateNdisNumber', () => {
  it.each(['', '430123456', '430 123 456', '430-123-456'])('accepts %j', (text) => {
    expect(validateNdisNumber(text)).toBeUndefined();
  });

  it('states the digit count of an 11-digit number', () => {
    expect(validateNdisNumber('43012345678')).toBe('An NDIS number has 9 digits. This one has 11.');
  });

  it('rejects a letter', () => {
    expect(validateNdisNumber('43O123456')).toBe(
      'An NDIS number has digits only, such as 430 123 456.',
    );
  });
});
