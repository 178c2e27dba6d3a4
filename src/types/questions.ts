import type { ReactElement } from 'react';

/** Something for Home to ask or say. It shows one at a time. */
export interface HomeQuestion {
  /** The same for as long as it is the same question. */
  key: string;
  /** How far the answer can move the number. The largest is asked first. */
  stakeCents: number;
  box: ReactElement;
}
