import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table transactions add column flag text;

alter table transactions add column transfer_id text;

alter table transactions add column transfer_account_id text;

alter table transactions add column not_transfer_id text;

create index transactions_flagged on transactions (member_id, state, date, arrival) where flag is not null;

create index transactions_by_transfer on transactions (transfer_id) where transfer_id is not null;

create index transactions_in_transfers on transactions (member_id, state) where transfer_id is not null;`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
