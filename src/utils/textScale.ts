/** A phone enlarges text by itself, so the app adds nothing. */
export const BROWSER_TEXT_SCALE: number = 1;
