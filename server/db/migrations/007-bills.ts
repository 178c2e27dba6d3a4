import type { Db } from '../tables';
import { runScript } from './runScript';

/** The date in `month` of a bill that is due on `due_day`, which in a shorter month is its last day. */
function dueDateIn(month: string): string {
  const lastDay = `case when substr(${month}, 6, 2) in ('04', '06', '09', '11') then 30
    when substr(${month}, 6, 2) <> '02' then 31
    when cast(substr(${month}, 1, 4) as integer) % 4 = 0 then 29 else 28 end`;
  const day = `case when due_day > ${lastDay} then ${lastDay} else due_day end`;
  return `substr(${month}, 1, 7) || '-' || substr(cast(100 + ${day} as text), 2)`;
}

const tiesFrom = (table: string, role: string): string => `
insert into bill_ties
select '${role}' || bills.id || month || paid.id, bills.member_id, bills.id, ${dueDateIn('month')}, '${role}', 'member',
  paid.id, paid.account_id, paid.amount_cents, merchant, bank_text, paid.category, date, arrival,
  -paid.amount_cents, bills.amount_cents, null, 0, 0, 1, null
from ${table} said join bills on bills.id = bill_id join transactions paid on paid.id = said.transaction_id`;

const SCRIPT = `
create table old_bills as select * from bills;

create table old_marks as select * from bill_marks;

create table old_rejections as select * from bill_rejections;

drop table bill_rejections;

drop table bill_marks;

drop table bills;

create table bills (
  member_id text not null references members on delete cascade,
  id text not null,
  name text not null,
  rhythm text not null,
  first_due text not null,
  last_due text,
  due_day smallint not null,
  spread smallint not null,
  account_id text references accounts on delete set null,
  included smallint not null,
  pays_card_id text references accounts on delete set null,
  added_on text not null,
  waits_from text not null,
  not_yet_on text,
  typed_cents bigint not null,
  typed_on text not null,
  typed_arrival bigint not null,
  said_to_vary smallint not null,
  amount_cents bigint not null,
  varies smallint not null,
  payee text,
  category text,
  last_settled text,
  missed text not null,
  former_account text,
  former_card text,
  primary key (member_id, id)
);

create index bills_by_account on bills (account_id);

create index bills_by_card on bills (pays_card_id);

create table bill_marks (
  member_id text not null references members on delete cascade,
  bill_id text not null,
  due_date text not null,
  mark text not null,
  primary key (member_id, bill_id, due_date),
  foreign key (member_id, bill_id) references bills (member_id, id) on delete cascade
);

create table bill_ties (
  id text primary key,
  member_id text not null references members on delete cascade,
  bill_id text not null,
  due_date text not null,
  role text not null,
  basis text not null,
  transaction_id text references transactions on delete set null,
  account_id text references accounts on delete set null,
  amount_cents bigint not null,
  merchant text not null,
  bank_text text,
  category text,
  date text not null,
  arrival bigint not null,
  share_cents bigint not null,
  due_cents bigint not null,
  former_cents bigint,
  part smallint not null,
  only_once smallint not null,
  answered smallint not null,
  return_id text,
  foreign key (member_id, bill_id) references bills (member_id, id) on delete cascade
);

create index bill_ties_by_bill on bill_ties (member_id, bill_id, due_date);

create index bill_ties_by_date on bill_ties (member_id, due_date);

create index bill_ties_by_transaction on bill_ties (transaction_id);

create index bill_ties_by_account on bill_ties (account_id);

create index bill_ties_by_return on bill_ties (return_id) where return_id is not null;

insert into bills
select member_id, old_bills.id, name, 'month', ${dueDateIn('added_on')}, null, due_day, 0, account_id, included,
  pays_card_id, added_on, added_on, null, amount_cents, added_on, last_arrival, 0,
  amount_cents, 0, null, null, null, '', null, null
from old_bills join members on members.id = member_id;

insert into bill_marks
select bills.member_id, bill_id, ${dueDateIn('month')}, mark
from old_marks join bills on bills.id = bill_id where transaction_id is null;
${tiesFrom('old_marks', 'pays')};
${tiesFrom('old_rejections', 'rejected')};

drop table old_bills;

drop table old_marks;

drop table old_rejections;`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
