import type { PathConfig } from '@react-navigation/native';

/** A page that opens over the tabs. */
export interface Page {
  title: string;
  /** In a browser, under /app/. */
  address: string | PathConfig<object>;
  /** It rises from the bottom, as a form that creates something does. */
  rises?: boolean;
}

export type Pages<Routes> = Record<keyof Routes, Page>;

export const oneOf =
  (choices: readonly string[]) =>
  (text: string): string | undefined =>
    choices.find((choice) => choice === text);
