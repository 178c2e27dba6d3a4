import { eachInTurns } from './turns';

/**
 * Pairs one to one, in order, those that have a key in common, and takes them out of both sets. Its work grows only
 * with the number of keys, however many are alike.
 */
export async function takePairs<Left, Right>(
  lefts: Set<Left>,
  rights: Set<Right>,
  leftKeys: (left: Left) => readonly string[],
  rightKeys: (right: Right) => readonly string[],
): Promise<[Left, Right][]> {
  if (!lefts.size || !rights.size) return [];
  const waiting = new Map<string, Right[]>();
  await eachInTurns([...rights].reverse(), (right) => {
    for (const key of rightKeys(right)) if (!waiting.get(key)?.push(right)) waiting.set(key, [right]);
  });

  const pairs: [Left, Right][] = [];
  await eachInTurns(lefts, (left) => {
    for (const key of leftKeys(left)) {
      const queue = waiting.get(key) ?? [];
      for (let right = queue.pop(); right !== undefined; right = queue.pop()) {
        if (rights.delete(right)) return lefts.delete(left) && pairs.push([left, right]);
      }
    }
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
