import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table institutions add column sandbox smallint;

alter table institutions add column may_replace text not null default '';

alter table institutions add column offers_accounts smallint not null default 0;

alter table institutions add column history_awaited_since bigint;

alter table accounts add column bank_type text;

alter table accounts add column overdraft_cents bigint not null default 0;

alter table accounts add column balance_at bigint;

alter table accounts add column appeared_at bigint not null default 0;

alter table accounts add column closed_at bigint;

alter table accounts add column apart_from text not null default '';

alter table accounts add column unconfirmed smallint not null default 0;

alter table accounts add column typed_cents bigint;

alter table accounts add column typed_on text;

alter table accounts add column typed_at bigint;

update accounts set bank_type = type where type_chosen = 0;

update accounts set closed_at = updated_at where closed = 1;

update accounts set balance_at = (
  select coalesce(data_as_of, last_sync_at) from institutions where institutions.id = accounts.institution_id
) where balance_cents is not null;

update accounts set balance_cents = -coalesce(available_cents, current_cents - held_cents)
where type = 'creditCard' and debt = 0 and coalesce(available_cents, current_cents - held_cents) < 0;

create index transactions_released on transactions (account_id, date) where released_from is not null;

alter table links add column request_id text;

alter table links add column sealed_page text;

alter table links add column asked_at bigint not null default 0;

alter table link_grants add column refusal text;

create table practice_accounts (
  login_id text not null references practice_logins on delete cascade,
  account_key text not null,
  name text not null,
  mask text not null,
  issue integer not null,
  since_version integer not null,
  primary key (login_id, account_key)
);

alter table practice_connections add column lost smallint not null default 0;`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
