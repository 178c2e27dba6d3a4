import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table members add column awaits_upgrade smallint not null default 0;

update members set awaits_upgrade = 1;

insert into installation (name, value) select 'scrub_due', '' where exists (select 1 from members);

create table invites (email_hash text primary key, code_hash text not null, expires_at bigint not null);

alter table threads add column chosen_id text;

alter table threads add column unread smallint not null default 0;

update threads set unread = 1 where status = 'answered';

create unique index threads_by_chosen_id on threads (member_id, chosen_id);

drop index threads_by_member;

create index threads_resolved on threads (updated_at) where status = 'resolved';

alter table thread_messages add column chosen_id text;

drop index thread_messages_by_thread;

create index thread_messages_by_thread on thread_messages (thread_id, id);`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
