import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
create table institutions (
  id text primary key,
  member_id text not null references members on delete cascade,
  provider text not null,
  provider_item_id text not null,
  provider_bank_id text,
  sealed_token text not null,
  name text not null,
  status text not null,
  problem text,
  cursor text,
  last_sync_at bigint,
  data_as_of bigint,
  next_sync_at bigint,
  leased_until bigint,
  failures integer not null,
  created_at bigint not null,
  unique (provider, provider_item_id)
);

create index institutions_by_member on institutions (member_id);

create index institutions_due on institutions (next_sync_at);

create table accounts (
  id text primary key,
  member_id text not null references members on delete cascade,
  institution_id text not null references institutions on delete cascade,
  provider_account_id text not null,
  name text not null,
  mask text,
  type text not null,
  balance_cents bigint,
  included smallint not null,
  alerts_muted smallint not null,
  closed smallint not null,
  foreign_currency smallint not null,
  linked_on text not null,
  updated_at bigint not null,
  unique (institution_id, provider_account_id)
);

create index accounts_by_member on accounts (member_id);`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
