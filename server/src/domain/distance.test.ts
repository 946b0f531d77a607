import { describe, expect, it } from 'vitest';
import { calculateDistanceMeters, toCoordinates } from './distance.ts';

const CLIENT = { lat: -33.8688, lng: 151.2093 };

describe('calculateDistanceMeters', () => {
  it.each([
    [-33.8688, 0],
    [-33.86835, 50],
    [-33.86611, 299],
    [-33.86609, 301],
    [-33.8508, 2002],
  ])('puts latitude %d at %i m', (lat, expected) => {
    expect(Math.round(calculateDistanceMeters({ ...CLIENT, lat }, CLIENT))).toBe(expected);
  });

  it('shortens a degree of longitude away from the equator', () => {
    expect(Math.round(calculateDistanceMeters({ ...CLIENT, lng: 151.2193 }, CLIENT))).toBe(923);
  });

  it('returns half the circumference for antipodal points', () => {
    expect(calculateDistanceMeters({ lat: 33.8688, lng: -28.7907 }, CLIENT)).toBeCloseTo(
      20_015_087,
      -1,
    );
  });
});

describe('toCoordinates', () => {
  it('keeps a coordinate of zero', () => {
    expect(toCoordinates({ lat: 0, lng: 0 })).toEqual({ lat: 0, lng: 0 });
  });

  it('returns null when one coordinate is missing', () => {
    expect(toCoordinates({ lat: -33.8688, lng: null })).toBeNull();
  });
});
