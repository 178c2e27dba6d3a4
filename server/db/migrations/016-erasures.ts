import type { Db } from '../tables';
import { runScript } from './runScript';

const SCRIPT = `
alter table members add column erasure text;

create index members_with_erasure on members (id) where erasure is not null;`;

export const up = (db: Db): Promise<void> => runScript(db, SCRIPT);
