export function countCodePoints(text: string): number {
  return [...text].length;
}

export function isBlank(text: string | null | undefined): boolean {
  return !text || text.trim() === '';
}

/** Returns the user-facing message when the trimmed `text` exceeds `maxLength` code points. */
export function validateTextLength(text: string, maxLength: number): string | undefined {
  return countCodePoints(text.trim()) > maxLength
    ? `Keep this to ${maxLength.toLocaleString('en-AU')} characters or fewer.`
    : undefined;
}

/** Returns `blankMessage` for blank text, otherwise the result of the length check. */
export function validateRequiredText(
  text: string,
  maxLength: number,
  blankMessage: string,
): string | undefined {
  return isBlank(text) ? blankMessage : validateTextLength(text, maxLength);
}

// Unicode has no decomposition for a letter with a stroke.
const BASE_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o' };

/** Removes case, accents and repeated spaces, so that a search for "zoe" matches "Zoë". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\u2019/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/[đłø]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Formats a count with its noun: "1 shift", "3 shifts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-AU')} ${count === 1 ? singular : plural}`;
}
