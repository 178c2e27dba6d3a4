import { isPostgres } from '../portable';
import type { Db } from '../tables';
import { runScript } from './runScript';

const TABLES = `
create table transactions (
  id text primary key,
  member_id text not null references members on delete cascade,
  account_id text not null references accounts on delete cascade,
  provider_txn_id text not null,
  hold_txn_id text,
  generation integer not null default 0,
  arrival bigint not null,
  amount_cents bigint not null,
  merchant text not null,
  date text not null,
  pending smallint not null,
  state text not null,
  released_from text,
  alert_spent smallint not null,
  card_payment smallint not null,
  earlier_amount_cents bigint,
  earlier_pending smallint,
  note text,
  merchant_folded text not null,
  note_folded text,
  review_batch text,
  created_at bigint not null,
  unique (account_id, provider_txn_id)
);

create index transactions_by_date on transactions (member_id, date, arrival, amount_cents, merchant_folded);

create index transactions_by_state on transactions (member_id, state, date, arrival);

create index transactions_with_notes on transactions (member_id, date, arrival) where note_folded is not null;

create index transactions_in on transactions (member_id, date, arrival) where amount_cents > 0;

create index transactions_paying_cards on transactions (member_id, date) where card_payment = 1;

create index transactions_pending on transactions (account_id, released_from, date) where pending = 1;

create index transactions_by_hold on transactions (account_id, hold_txn_id) where hold_txn_id is not null;

create index transactions_by_batch on transactions (member_id, review_batch) where review_batch is not null;

create table bills (
  id text primary key,
  member_id text not null references members on delete cascade,
  name text not null,
  amount_cents bigint not null,
  due_day smallint not null,
  account_id text references accounts on delete set null,
  included smallint not null,
  pays_card_id text references accounts on delete set null,
  added_on text not null
);

create index bills_by_member on bills (member_id);

create index bills_by_account on bills (account_id);

create index bills_by_card on bills (pays_card_id);

create table bill_marks (
  bill_id text not null references bills on delete cascade,
  member_id text not null references members on delete cascade,
  month text not null,
  mark text not null,
  transaction_id text unique references transactions on delete set null,
  primary key (bill_id, month)
);

create index bill_marks_by_member on bill_marks (member_id);

create table bill_rejections (
  bill_id text not null references bills on delete cascade,
  member_id text not null references members on delete cascade,
  month text not null,
  transaction_id text not null references transactions on delete cascade,
  primary key (bill_id, month, transaction_id)
);

create index bill_rejections_by_member on bill_rejections (member_id);

create index bill_rejections_by_transaction on bill_rejections (transaction_id);

create table reminders (
  member_id text not null references members on delete cascade,
  id text not null,
  transaction_id text not null references transactions on delete cascade,
  due_date text not null,
  amount_cents bigint,
  from_whom text,
  state text not null,
  ring_at bigint,
  notified_at bigint,
  updated_at bigint not null,
  primary key (member_id, id)
);

create index reminders_by_transaction on reminders (transaction_id);

create unique index reminders_open on reminders (member_id, transaction_id) where state = 'open';

create index reminders_due on reminders (ring_at) where ring_at is not null;

create index reminders_with_payers on reminders (member_id, updated_at) where from_whom is not null;

create table repayments (
  member_id text not null references members on delete cascade,
  reminder_id text not null,
  id text not null,
  amount_cents bigint not null,
  transaction_id text references transactions on delete set null,
  date text not null,
  primary key (member_id, reminder_id, id),
  foreign key (member_id, reminder_id) references reminders (member_id, id) on delete cascade
);

create index repayments_by_deposit on repayments (transaction_id);

create table declined_deposits (
  member_id text not null references members on delete cascade,
  reminder_id text not null,
  transaction_id text not null references transactions on delete cascade,
  primary key (member_id, reminder_id, transaction_id),
  foreign key (member_id, reminder_id) references reminders (member_id, id) on delete cascade
);

create index declined_deposits_by_deposit on declined_deposits (transaction_id);

create table outbox (
  member_id text not null references members on delete cascade,
  position bigint not null,
  id text not null,
  kind text not null,
  body text not null,
  transaction_id text,
  created_at bigint not null,
  send_at bigint,
  primary key (member_id, position)
);

create unique index outbox_reminders on outbox (member_id, id) where kind = 'reminder';

create index outbox_by_age on outbox (created_at);

create index outbox_unsent on outbox (send_at) where send_at is not null;

create table threads (
  id text primary key,
  member_id text not null references members on delete cascade,
  category text not null,
  institution_name text,
  status text not null,
  updated_at bigint not null
);

create index threads_by_member on threads (member_id);

create index threads_unresolved on threads (updated_at) where status <> 'resolved';

create table thread_messages (
  id text primary key,
  thread_id text not null references threads on delete cascade,
  author_role text not null,
  text text not null,
  created_at bigint not null
);

create index thread_messages_by_thread on thread_messages (thread_id);`;

const SQLITE_REVIEW_COUNT = `
create trigger count_added after insert on transactions when new.state = 'toReview' begin
  update members set to_review_count = to_review_count + 1 where id = new.member_id;
end;

create trigger count_removed after delete on transactions when old.state = 'toReview' begin
  update members set to_review_count = to_review_count - 1 where id = old.member_id;
end;

create trigger count_moved after update of state on transactions when new.state <> old.state begin
  update members set to_review_count = to_review_count + iif(new.state = 'toReview', 1, -1) where id = new.member_id;
end;`;

// Once a statement: PostgreSQL slows down with each new version of one row within a transaction.
const POSTGRES_REVIEW_COUNT = `
create function count_to_review() returns trigger language plpgsql as $$ begin
  update members set to_review_count = to_review_count + counted.total * tg_argv[0]::integer
  from (select member_id, count(*) as total from touched where state = 'toReview' group by member_id) as counted
  where id = counted.member_id;
  return null;
end $$;

create trigger count_added after insert on transactions referencing new table as touched
execute function count_to_review(1);

create trigger count_removed after delete on transactions referencing old table as touched
execute function count_to_review('-1');

create trigger count_moved_in after update on transactions referencing new table as touched
execute function count_to_review(1);

create trigger count_moved_out after update on transactions referencing old table as touched
execute function count_to_review('-1');`;

export async function up(db: Db): Promise<void> {
  await runScript(db, TABLES);
  await runScript(db, isPostgres(db) ? POSTGRES_REVIEW_COUNT : SQLITE_REVIEW_COUNT);
}
