/** Between the screen's edge and its content. */
export const GUTTER = 16;
/** Between a header and its content. */
export const TOP_GUTTER = 12;
/** Between cards, and between buttons. */
export const GAP = 10;
export const CARD_RADIUS = 10;
export const CARD_PADDING = 14;
export const CONTROL_HEIGHT = 48;
export const TOUCH_TARGET = 44;
/** How far the round punch button rises over a tab's content. */
export const TAB_BAR_OVERHANG = 33;
/** The most that text grows where its shape is fixed, as in a tab or a ring. */
export const TIGHT_TEXT_SCALE = 1.2;
export const MOTION_MS = 200;

/** A phone narrower than this drops what it can do without. */
export const USUAL_WIDTH = 375;
