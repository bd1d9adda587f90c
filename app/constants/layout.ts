export const SPACING = { xxs: 4, xs: 6, sm: 8, md: 10, stack: 12, gutter: 16, lg: 20 } as const;

export const RADII = { tile: 12, button: 16, card: 24, sheet: 28, round: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const HEADER_HEIGHT = 70;

/** Content is centered at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
