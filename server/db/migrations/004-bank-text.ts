import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table transactions add column bank_text text;

alter table transactions add column category text;

update transactions set category = 'cardPayment' where card_payment = 1;

drop index transactions_paying_cards;

alter table transactions drop column card_payment;

create index transactions_paying_cards on transactions (member_id, date) where category = 'cardPayment';

alter table members drop column ledger_revision;`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
