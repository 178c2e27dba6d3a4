import * as members from './001-members';
import * as banks from './002-banks';
import * as ledger from './003-ledger';
import * as bankText from './004-bank-text';
import * as identity from './005-identity';
import * as formula from './006-formula';
import * as bills from './007-bills';
import * as finding from './008-finding';
import * as reminders from './009-reminders';
import * as inbox from './010-inbox';
import * as alerts from './011-alerts';
import * as statements from './012-statements';
import * as upkeep from './013-upkeep';
import * as continuity from './014-continuity';
import * as leaving from './015-leaving';
import * as erasures from './016-erasures';

export const MIGRATIONS = {
  '001-members': members,
  '002-banks': banks,
  '003-ledger': ledger,
  '004-bank-text': bankText,
  '005-identity': identity,
  '006-formula': formula,
  '007-bills': bills,
  '008-finding': finding,
  '009-reminders': reminders,
  '010-inbox': inbox,
  '011-alerts': alerts,
  '012-statements': statements,
  '013-upkeep': upkeep,
  '014-continuity': continuity,
  '015-leaving': leaving,
  '016-erasures': erasures,
};
