export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { field: 14, card: 20, feature: 24, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.6;
