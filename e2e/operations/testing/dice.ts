import { createHash } from 'node:crypto';

export const SEED = process.env.FAULT_SEED || '1';
/** Of each kind of kill. */
export const ROUNDS = Number(process.env.FAULT_ROUNDS) || 2;

/** The same seed gives the same choices. */
export function diceFrom(seed: string) {
  let throws = 0;
  const roll = () => createHash('sha256').update(`${seed} ${throws++}`).digest().readUInt32BE();
  const between = (least: number, most: number) => least + (roll() % (most - least + 1));
  return {
    between,
    pick: <const Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    /** Up to `most` different items, in any order. */
    some<Item>(items: readonly Item[], most: number) {
      const left = [...items];
      return items.slice(0, most).flatMap(() => left.splice(between(0, left.length - 1), 1));
    },
  };
}

export type Dice = ReturnType<typeof diceFrom>;
