import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table outbox add column detail text;

alter table outbox add column bill_id text;

alter table members add column notify_shortfall smallint not null default 1;

alter table members add column low_balance_cents bigint;

alter table members add column last_number_cents bigint;

alter table members add column told_low smallint not null default 0;

alter table members add column morning_look_at bigint;

create index members_by_morning_look on members (morning_look_at) where morning_look_at is not null;

create table shortfall_warnings (
  member_id text not null references members on delete cascade,
  bill_id text not null,
  due_date text not null,
  primary key (member_id, bill_id, due_date)
)`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
