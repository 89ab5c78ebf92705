export const SCREEN_MARGIN = 16;
export const GAP = 12;

export const CONTROL_RADIUS = 12;
export const CARD_RADIUS = 14;
export const SHEET_RADIUS = 20;
export const PILL_RADIUS = 999;

export const TOUCH_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 52;
export const ROW_HEIGHT = 64;

/** Content is centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 600;
