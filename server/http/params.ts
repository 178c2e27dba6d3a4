/** Types the named parts of a route's address. */
export interface WithParams<Name extends string = 'id'> {
  Params: Record<Name, string>;
}

/** A query string without its empty values, which mean the same as absent ones. */
export function givenValues(query: unknown): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}
