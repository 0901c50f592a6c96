export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADIUS = { control: 12, card: 16, sheet: 24, round: 999 };
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 560;
