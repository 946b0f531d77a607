import { describe, expect, it } from 'vitest';
import { validatePhoneNumber } from './phone-number.ts';

describe('validatePhoneNumber', () => {
  it.each([null, ' ', '0491 570 156', '+61 491 570 156', '(02) 5550-1234', '13 11 14'])(
    'accepts %j',
    (text) => {
      expect(validatePhoneNumber(text)).toBeUndefined();
    },
  );

  it.each(['12345', 'call the office', '0491+570156'])('rejects %j', (text) => {
    expect(validatePhoneNumber(text)).toBe('Enter a phone number, such as 0491 570 156.');
  });
});
