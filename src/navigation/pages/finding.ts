import type { Pages } from './page';

export type FindingRoutes = object;

export const FINDING_PAGES: Pages<FindingRoutes> = {};
