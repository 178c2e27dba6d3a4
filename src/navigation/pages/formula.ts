import type { Pages } from './page';

export type FormulaRoutes = {
  Formula: undefined;
};

export const FORMULA_PAGES: Pages<FormulaRoutes> = {
  Formula: { title: 'Formula', address: 'formula', rises: true },
};
