/** Runs work one at a time, in the order that it came. Each `name` has a line of its own. */
export type InLine = <Result>(work: () => Promise<Result>, name?: string) => Promise<Result>;

export function createLines(): InLine {
  const lastOf = new Map<string, Promise<unknown>>();
  return (work, name = '') => {
    const done = lastOf.get(name)?.then(work) ?? work();
    const leave = (): unknown => lastOf.get(name) === last && lastOf.delete(name);
    const last: Promise<unknown> = done.then(leave, leave);
    lastOf.set(name, last);
    return done;
  };
}
