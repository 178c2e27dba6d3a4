import { eachInTurns } from './turns';

/** Each queue is taken from its end, in the items' order. An item whose key is null joins none. */
export async function queuesOf<Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => string | null,
): Promise<Map<string, Item[]>> {
  const queues = new Map<string, Item[]>();
  await eachInTurns([...items].reverse(), (item) => {
    const key = keyOf(item);
    if (key !== null && !queues.get(key)?.push(item)) queues.set(key, [item]);
  });
  return queues;
}

/** Pairs one to one, in order, those whose keys are equal, and takes them out of both sets. */
export async function takePairs<Left, Right>(
  lefts: Set<Left>,
  rights: Set<Right>,
  leftKey: (left: Left) => string,
  rightKey: (right: Right) => string,
): Promise<[Left, Right][]> {
  if (!lefts.size || !rights.size) return [];
  const waiting = await queuesOf(rights, rightKey);
  const pairs: [Left, Right][] = [];
  await eachInTurns(lefts, (left) => {
    const right = waiting.get(leftKey(left))?.pop();
    if (right === undefined) return;
    lefts.delete(left);
    rights.delete(right);
    pairs.push([left, right]);
  });
  return pairs;
}

/** From candidate pairs, best first, picks as many one-to-one pairs as there can be, keeping the best where it can. */
export function mostPairs<Left, Right>(candidates: readonly (readonly [Left, Right])[]): [Left, Right][] {
  const choices = new Map<Left, Right[]>();
  const partnerOf = new Map<Right, Left>();
  const paired = new Set<Left>();
  for (const [left, right] of candidates) {
    if (!choices.get(left)?.push(right)) choices.set(left, [right]);
    if (paired.has(left) || partnerOf.has(right)) continue;
    paired.add(left);
    partnerOf.set(right, left);
  }

  const tried = new Set<Right>();
  const makeRoom = (left: Left): boolean =>
    (choices.get(left) ?? []).some((right) => {
      if (tried.has(right)) return false;
      tried.add(right);
      const rival = partnerOf.get(right);
      if (rival !== undefined && !makeRoom(rival)) return false;
      partnerOf.set(right, left);
      return true;
    });
  for (const left of choices.keys()) if (!paired.has(left) && makeRoom(left)) tried.clear();

  return [...partnerOf].map(([right, left]) => [left, right]);
}
