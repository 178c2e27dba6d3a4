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
  expiring smallint not null default 0,
  cursor text,
  last_sync_at bigint,
  data_as_of bigint,
  next_sync_at bigint not null,
  lease_id text,
  leased_until bigint,
  sync_again smallint not null default 0,
  refreshed_at bigint not null default 0,
  failures integer not null,
  created_at bigint not null,
  unique (provider, provider_item_id)
);

create index institutions_by_member on institutions (member_id);

create index institutions_due on institutions (provider, next_sync_at);

create table accounts (
  id text primary key,
  member_id text not null references members on delete cascade,
  institution_id text not null references institutions on delete cascade,
  provider_account_id text not null,
  name text not null,
  mask text,
  type text not null,
  type_chosen smallint not null default 0,
  balance_cents bigint,
  debt smallint not null default 0,
  current_cents bigint,
  available_cents bigint,
  held_cents bigint not null default 0,
  included smallint not null,
  alerts_muted smallint not null,
  closed smallint not null,
  foreign_currency smallint not null,
  linked_on text not null,
  quiet_through text,
  generation integer not null default 0,
  updated_at bigint not null
);

create index accounts_by_member on accounts (member_id);

create index accounts_by_institution on accounts (institution_id);

create table shared_accounts (
  institution_id text not null references institutions on delete cascade,
  provider_account_id text not null,
  account_id text not null references accounts on delete cascade,
  member_id text not null references members on delete cascade,
  primary key (account_id, institution_id)
);

create index shared_accounts_by_institution on shared_accounts (institution_id);

create index shared_accounts_by_member on shared_accounts (member_id);

create table links (
  id text primary key,
  member_id text not null references members on delete cascade,
  provider text not null,
  token_hash text not null unique,
  sealed_token text not null,
  institution_id text references institutions on delete cascade,
  state text not null,
  due_at bigint not null,
  created_at bigint not null
);

create index links_by_member on links (member_id);

create index links_by_institution on links (institution_id);

create index links_due on links (due_at);

create table link_grants (
  id text primary key,
  link_id text not null references links on delete cascade,
  member_id text not null references members on delete cascade,
  provider text not null,
  sealed_token text,
  provider_item_id text,
  state text not null,
  institution_id text,
  due_at bigint,
  failures integer not null,
  created_at bigint not null
);

create index link_grants_by_link on link_grants (link_id);

create index link_grants_by_member on link_grants (member_id);

create index link_grants_due on link_grants (due_at);

create table revocations (
  id text primary key,
  provider text not null,
  sealed_token text not null,
  due_at bigint not null,
  failures integer not null
);

create index revocations_due on revocations (due_at);

create table practice_logins (
  id text primary key,
  member_id text not null references members on delete cascade,
  bank_id text not null,
  expired smallint not null,
  version integer not null,
  unique (member_id, bank_id)
);

create table practice_connections (
  id text primary key,
  member_id text not null references members on delete cascade,
  login_id text not null references practice_logins on delete cascade
);

create index practice_connections_by_member on practice_connections (member_id);

create index practice_connections_by_login on practice_connections (login_id);

create table practice_entries (
  login_id text not null references practice_logins on delete cascade,
  id text not null,
  account_key text not null,
  amount_cents bigint not null,
  merchant text not null,
  date text not null,
  status text not null,
  hold_id text,
  card_payment smallint not null,
  version integer not null,
  primary key (login_id, id)
);

create table practice_visits (
  token_hash text primary key,
  member_id text not null references members on delete cascade,
  purpose text not null,
  bank_id text,
  connection_id text,
  state text not null,
  expires_at bigint not null
);

create index practice_visits_by_member on practice_visits (member_id);`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
