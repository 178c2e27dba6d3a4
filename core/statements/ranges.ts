/** A set of whole numbers as sorted runs, first and last included. One import's rows are mostly a single run. */
export type Ranges = [first: number, last: number][];

export function joinRanges(ranges: Readonly<Ranges>): Ranges {
  const joined: Ranges = [];
  for (const [first, last] of [...ranges].sort(([one], [other]) => one - other)) {
    const previous = joined[joined.length - 1];
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else joined.push([first, last]);
  }
  return joined;
}

export function rangesOf(numbers: readonly number[]): Ranges {
  const runs: Ranges = [];
  for (const number of numbers) {
    const run = runs[runs.length - 1];
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return joinRanges(runs);
}

export function isInRanges(ranges: Readonly<Ranges>, number: number): boolean {
  let [low, high] = [0, ranges.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const [first = 0, last = 0] = ranges[middle] ?? [];
    if (number < first) high = middle;
    else if (number > last) low = middle + 1;
    else return true;
  }
  return false;
}

export const numbersIn = (ranges: Readonly<Ranges>): number[] =>
  ranges.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index));
