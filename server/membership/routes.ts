import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../core/members/api';
import { settingsSchema } from '../../core/members/schemas';
import { saveCardPlans } from '../balance/cardPlans';
import type { Context } from '../context';
import { validate } from '../http/validate';
import { isTimeZone, todayOf } from '../members/clock';
import { changeAndFollow } from '../members/following';
import { readHoldings } from '../members/holdings';
import { saveInclusions, saveSettings } from './settings';

export function memberRoutes(app: FastifyInstance, context: Context): void {
  app.put('/settings', async ({ member, body }): Promise<Settings> => {
    const {
      accounts,
      bills,
      cards = [],
      ...changes
    } = validate(settingsSchema, body, { today: todayOf(member), isTimeZone });
    return changeAndFollow(context, member.id, async (change) => {
      await saveInclusions(change, await readHoldings(change.tx, member.id, context), { accounts, bills });
      await saveCardPlans(change, cards);
      return saveSettings(change, changes);
    });
  });
}
