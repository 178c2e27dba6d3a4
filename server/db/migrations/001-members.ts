import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
create table installation (name text primary key, value text not null);

create table members (
  id text primary key,
  email text not null unique,
  password_hash text not null,
  role text not null,
  created_at bigint not null,
  notify_out smallint not null,
  notify_in smallint not null,
  notify_min_amount_cents bigint not null,
  hide_alert_details smallint not null,
  quiet_start text,
  quiet_end text,
  bill_window text not null,
  payday_date text,
  payday_every text,
  subtract_cards smallint not null,
  subtract_bills smallint not null,
  count_until_paid smallint not null,
  cushion_cents bigint not null,
  time_zone text not null,
  push_token text,
  revision bigint not null default 0,
  ledger_revision bigint not null default 0,
  last_arrival bigint not null default 0,
  last_message bigint not null default 0,
  to_review_count bigint not null default 0
);

create table sessions (
  token_hash text primary key,
  member_id text not null references members on delete cascade,
  last_used_at bigint not null
);

create index sessions_by_member on sessions (member_id);

create index sessions_by_last_use on sessions (last_used_at);

create table sign_in_failures (
  email_hash text not null,
  address_hash text not null,
  failures integer not null,
  expires_at bigint not null,
  primary key (email_hash, address_hash)
);

create index sign_in_failures_by_expiry on sign_in_failures (expires_at);`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
