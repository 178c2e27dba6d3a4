export type FindingPart = object;
