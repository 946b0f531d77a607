import { describe, expect, it } from 'vitest';
import { formatCount, normalizeSearchText, validateRequiredText } from './text.ts';

describe('validateRequiredText', () => {
  it.each([
    ['', 'Required'],
    [' \n\u00a0', 'Required'],
    ['🙂🙂🙂', undefined],
    [' abc\n', undefined],
    ['abcd', 'Keep this to 3 characters or fewer.'],
  ])('answers %j, with a limit of 3, with %j', (text, expected) => {
    expect(validateRequiredText(text, 3, 'Required')).toBe(expected);
  });
});

describe('normalizeSearchText', () => {
  it.each([
    ['Zoë Nguyễn', 'zoe nguyen'],
    ['Zoe\u0308', 'zoe'],
    ['O\u2019Connor', "o'connor"],
    ['  Mei \u00a0Lin ', 'mei lin'],
    ['Đặng', 'dang'],
    ['Łukasz Søren', 'lukasz soren'],
    ['王伟', '王伟'],
  ])('turns %j into %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 shifts'],
    [1, '1 shift'],
    [1200, '1,200 shifts'],
  ])('writes %i as %s', (count, expected) => {
    expect(formatCount(count, 'shift')).toBe(expected);
  });
});
