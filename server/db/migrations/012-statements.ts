import type { Db } from '../tables';
import { runScript } from './runScript';

const TABLES = `
create table imports (
  member_id text not null references members on delete cascade,
  id text not null,
  account_id text not null references accounts on delete cascade,
  position integer not null,
  file_name text,
  layout text not null,
  memory text not null,
  from_day text not null,
  through_day text not null,
  added integer not null,
  repeated integer not null,
  closing_cents bigint,
  closing_on text,
  closing_rows integer,
  arrivals text not null,
  can_undo smallint not null,
  imported_on text not null,
  created_at bigint not null,
  primary key (member_id, id)
);

create index imports_by_account on imports (account_id);

create table wanted_balances (
  account_id text primary key references accounts on delete cascade,
  member_id text not null references members on delete cascade,
  reason text not null,
  typed_at bigint
);

create index wanted_balances_by_member on wanted_balances (member_id);`;

export async function up(db: Db): Promise<void> {
  await runScript(db, TABLES);
}
