// Every action in the app, as journeys. A new button or write route gets a row in one of these files.
import { test } from 'node:test';
import { practiceWorldFor, worldFor } from '../browser';
import { ACCOUNTS, PRACTICE } from './accounts';
import { INBOX } from './inbox';
import { type Manner, walk, type World } from './journey';
import { MEMBERSHIP } from './membership';
import { MONEY } from './money';

const SCRIPTED = [...MONEY, ...INBOX, ...ACCOUNTS, ...MEMBERSHIP];

export const EVERY_ACTION = [...SCRIPTED, ...PRACTICE].flatMap(({ actions }) => actions);

export function testEveryAction(claim: string, manner: Manner) {
  test(claim, { concurrency: true }, async (t) => walk(t, await worldFor(t), SCRIPTED, manner));
  test(`${claim}, with the practice bank`, async (t) =>
    walk(t, (await practiceWorldFor(t)) as World, PRACTICE, manner));
}
