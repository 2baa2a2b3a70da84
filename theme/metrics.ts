export const GUTTER = 16;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;

export const RADII = { tile: 14, card: 26, sheet: 32, pill: 999 };
