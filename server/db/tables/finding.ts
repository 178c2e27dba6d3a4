export type FindingTables = object;
