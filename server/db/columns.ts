export type Flag = 0 | 1;
/** An instant, in milliseconds since 1970. */
export type Millis = number;

export const toFlag = (on: boolean): Flag => (on ? 1 : 0);

export const toInstant = (millis: Millis): string => new Date(millis).toISOString();
