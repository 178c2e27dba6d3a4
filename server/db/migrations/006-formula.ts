import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table members add column pay_cents bigint;

alter table members add column pay_confirmed_on text;

alter table accounts add column carried_cents bigint;

create table card_debts (
  account_id text primary key references accounts on delete cascade,
  member_id text not null references members on delete cascade,
  pay_down text,
  interest_cents bigint
);

create index card_debts_by_member on card_debts (member_id);

create table settling_payments (
  transaction_id text primary key references transactions on delete cascade,
  member_id text not null references members on delete cascade,
  card_id text references accounts on delete set null
);

create index settling_payments_by_member on settling_payments (member_id);

create index settling_payments_by_card on settling_payments (card_id);

create table card_payees (
  member_id text not null references members on delete cascade,
  payee text not null,
  card_id text not null references accounts on delete cascade,
  primary key (member_id, payee)
);

create index card_payees_by_card on card_payees (card_id);`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
