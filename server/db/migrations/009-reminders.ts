import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table reminders add column half smallint not null default 0;

alter table reminders add column refund smallint not null default 0;

alter table reminders add column split text;

alter table reminders add column fell_short smallint not null default 0;

alter table reminders add column done_at bigint;

alter table reminders add column last_set text;

update reminders set done_at = updated_at where state = 'done';

create index reminders_done on reminders (member_id, fell_short, done_at) where state = 'done';

drop index reminders_with_payers;

create index reminders_with_payers on reminders (member_id, updated_at)
where from_whom is not null or split is not null;

alter table repayments add column share_id text;

alter table repayments add column short_cents bigint not null default 0;

alter table repayments add column released smallint not null default 0;

update repayments set released = 1
where exists (select 1 from transactions where transactions.id = transaction_id and released_from is not null);

create table declines (
  member_id text not null references members on delete cascade,
  reminder_id text not null,
  transaction_id text not null references transactions on delete cascade,
  about text not null,
  primary key (member_id, reminder_id, transaction_id, about),
  foreign key (member_id, reminder_id) references reminders (member_id, id) on delete cascade
);

create index declines_by_deposit on declines (transaction_id);

insert into declines select member_id, reminder_id, transaction_id, '' from declined_deposits;

drop table declined_deposits;

create table earliest_dates (
  transaction_id text primary key references transactions on delete cascade,
  member_id text not null references members on delete cascade,
  date text not null
);

create index earliest_dates_by_member on earliest_dates (member_id);`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
