/** Text limits count Unicode code points. */
export const MAX_NAME_LENGTH = 200;
export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_LONG_TEXT_LENGTH = 10_000;

export const MAX_JSON_BODY_BYTES = 256 * 1024;

export const MAX_PHOTOS_PER_RECORD = 5;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
/** For an interlaced or 16-bit image, whose decoding takes several times the memory. */
export const MAX_INTERLACED_PHOTO_PIXELS = 4_000_000;
export const MAX_PHOTO_EDGE_PX = 10_000;

export const MAX_SHIFT_HOURS = 48;
export const MAX_SHIFT_TASKS = 50;
export const MAX_RANGE_DAYS = 62;

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
export const MAX_PAY_PERIOD_DAYS = 366;
