export const APP_NAME = 'Mindful Budgeting';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const CORNER = { sm: 8, md: 12, lg: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Keeps content in a centred column on a wide screen. */
export const COLUMN = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;
