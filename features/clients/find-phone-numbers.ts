// Australian numbers have fixed lengths, so digits that follow one ("… 156 9am") stay out of it.
const PHONE_NUMBER_PATTERNS = [
  /\+61 ?\d(?:[ .-]?\d){8}/,
  /\+(?:[ .-]?\d){8,15}/,
  /(?:\(0\d\)|\b0\d)(?:[ .-]?\d){8}/,
  /\b1[38]00(?:[ .-]?\d){6}/,
  /\b13(?: ?\d){4}/,
  /\b[2-9]\d{3} ?\d{4}/,
];
const PHONE_NUMBER_PATTERN = new RegExp(
  `(?:${PHONE_NUMBER_PATTERNS.map(({ source }) => source).join('|')})(?!\\d)`,
  'g',
);

/** The distinct phone numbers in free text such as "Anne (mother) 0491 570 156", as written. */
export function findPhoneNumbers(text: string): string[] {
  return [...new Set(text.match(PHONE_NUMBER_PATTERN))];
}
