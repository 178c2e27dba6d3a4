import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table members add column leaving smallint not null default 0;

create index members_leaving on members (id) where leaving = 1;`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
