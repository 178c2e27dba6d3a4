export type StatementTables = object;
