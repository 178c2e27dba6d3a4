import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
create table merged_transactions (
  id text primary key,
  member_id text not null references members on delete cascade,
  kept_id text not null references transactions on delete cascade
);

create index merged_transactions_by_member on merged_transactions (member_id);

create index merged_transactions_by_kept on merged_transactions (kept_id);

alter table sessions add column password_change_hash text;

alter table bills add column former_debt text;`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
