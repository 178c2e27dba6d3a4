import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/seeded';
import { isInRanges, joinRanges, rangesOf } from './ranges';

test('ranges hold exactly their numbers, also when joined', () => {
  const numbers = fc.array(fc.nat(40));
  fc.assert(
    fc.property(numbers, numbers, (some, others) => {
      const joined = joinRanges([...rangesOf(some), ...rangesOf(others)]);
      for (let number = -1; number <= 41; number++) {
        assert.equal(isInRanges(joined, number), some.includes(number) || others.includes(number));
      }
    }),
    SEEDED,
  );
  assert.deepEqual(rangesOf([3, 1, 2, 7]), [
    [1, 3],
    [7, 7],
  ]);
});
