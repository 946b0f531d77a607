import { findPhoneNumbers } from './find-phone-numbers';

it.each([
  ['Anne (mother) · 0491 570 156', ['0491 570 156']],
  ['Anne 0491570156', ['0491570156']],
  ['Home (02) 5550 1234', ['(02) 5550 1234']],
  ['Home 5550 1234', ['5550 1234']],
  ['Anne +61 491 570 156', ['+61 491 570 156']],
  ['Brother in London +44 20 7946 0123', ['+44 20 7946 0123']],
  ['Guardian 1800 160 401', ['1800 160 401']],
  ['Poisons line 13 11 26', ['13 11 26']],
  ['Anne 0491 570 156 9am to 5pm', ['0491 570 156']],
  ['Anne 0491 570 156, Marco 0491 573 087', ['0491 570 156', '0491 573 087']],
  ['Anne, next door at number 12', []],
])('finds the phone numbers in "%s"', (text, expected) => {
  expect(findPhoneNumbers(text)).toEqual(expected);
});
