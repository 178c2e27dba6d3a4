import type { Insertable } from 'kysely';
import type { Member, Settings } from '../../core/members/api';
import { type OfMember, prepared } from '../db/prepared';
import type { Row, Tables } from '../db/tables';
import { alertColumns, alertSettingsOf, FIRST_ALERT_SETTINGS } from './alertSettings';
import { formulaColumns, formulaSettingsOf, FIRST_FORMULA_SETTINGS } from './formulaSettings';

type MemberRow = Row<'members'>;
type SettingsColumns = Omit<Insertable<Tables['members']>, keyof Member | 'password_hash' | 'created_at'>;

export const FIRST_SETTINGS: Settings = {
  ...FIRST_ALERT_SETTINGS,
  ...FIRST_FORMULA_SETTINGS,
  timeZone: 'UTC',
  pushToken: null,
};

export const memberOf = ({ id, email, role }: MemberRow): Member => ({ id, email, role });

export function settingsOf(row: MemberRow): Settings {
  return {
    ...alertSettingsOf(row),
    ...formulaSettingsOf(row),
    timeZone: row.time_zone,
    pushToken: row.push_token,
  };
}

export function settingsColumns(settings: Settings): SettingsColumns {
  return {
    ...alertColumns(settings),
    ...formulaColumns(settings),
    time_zone: settings.timeZone,
    push_token: settings.pushToken,
  };
}

export const findMember = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('members').selectAll().where('id', '=', memberId),
);
