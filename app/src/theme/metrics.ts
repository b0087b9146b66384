export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const RADIUS = 10;
export const PILL = 999;
/** The least size of anything that can be tapped. */
export const TOUCH = 44;
export const COLUMN_WIDTH = 560;
export const PRESSED_OPACITY = 0.6;
export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.12)';
export const FLOATING_SHADOW = '0 3px 8px rgba(0, 0, 0, 0.3)';
