import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
create table findings (
  member_id text primary key references members on delete cascade,
  bills text not null default '[]',
  pay text,
  dismissed text not null default '[]',
  dismissed_payer text,
  rows_seen integer not null default 0,
  changes integer not null default 0,
  due_at bigint,
  behind smallint not null default 0
);

create index findings_due on findings (due_at) where due_at is not null;`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
