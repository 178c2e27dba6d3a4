import type { Pages } from './page';

export type StatementRoutes = object;

export const STATEMENT_PAGES: Pages<StatementRoutes> = {};
