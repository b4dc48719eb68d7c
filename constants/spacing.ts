export const SCREEN_PADDING = 20;
export const CARD_PADDING = 20;
export const SECTION_GAP = 16;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 54;

export const RADII = { input: 16, tile: 18, button: 20, row: 22, card: 30, pill: 999 };
