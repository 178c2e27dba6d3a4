import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../testing/time';
import { createJobRunner } from './runner';

test('work that hangs or fails holds up no other, and stopping waits for what is in hand', async () => {
  const logged: string[] = [];
  const jobs = createJobRunner({ error: ({ err }: { err: Error }) => logged.push(err.message) } as never);
  const due = ['hangs', 'fails', 'a', 'b', 'c'];
  const rooms: number[] = [];
  const done: string[] = [];
  let release = () => {};
  jobs.add({
    name: 'chores',
    concurrency: 2,
    claim: async (room) => due.splice(0, rooms[rooms.push(room) - 1]),
    async run(chore) {
      if (chore === 'fails') throw new Error('failed');
      if (chore === 'hangs') await new Promise<void>((resolve) => (release = resolve));
      done.push(chore);
    },
  });
  jobs.start();
  await eventually(() => assert.deepEqual(done, ['a', 'b', 'c']));
  assert.deepEqual([logged, rooms.slice(0, 4)], [['failed'], [2, 1, 1, 1]]);
  due.push('too late');
  const stopped = jobs.stop();
  setImmediate(release);
  await stopped;
  assert.deepEqual([done.at(-1), due], ['hangs', ['too late']]);
});
