import { oneOf, type Pages } from './page';

const FORMULA_PARTS = ['pay', 'cards'] as const;

export type FormulaRoutes = {
  /** `part` scrolls to that group, and `payDown` starts with that card being paid down. */
  Formula: { part?: (typeof FORMULA_PARTS)[number]; payDown?: string } | undefined;
};

export const FORMULA_PAGES: Pages<FormulaRoutes> = {
  Formula: { title: 'Formula', address: { path: 'formula', parse: { part: oneOf(FORMULA_PARTS) } }, rises: true },
};
