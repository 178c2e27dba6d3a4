import type { AlertSettings } from '../alerts/api';
import type { FormulaSettings } from '../balance/api';
import type { FormulaChange } from '../balance/schemas';

export type Role = 'member' | 'staff';

export interface Member {
  id: string;
  email: string;
  role: Role;
}

export interface SignedIn {
  token: string;
  role: Role;
  member: Member;
  /** The end of the outbox at this moment, where the device starts reading. */
  messageCursor: string;
}

/** What anyone may know about this installation. */
export interface About {
  contactEmail: string | null;
  /** True while the practice bank serves in place of a real provider. */
  practice: boolean;
  /** True while an account can be made only with the operator's code. */
  inviteOnly: boolean;
}

export interface Settings extends FormulaSettings, AlertSettings {
  timeZone: string;
  pushToken: string | null;
}

export type SettingsChange = Partial<Settings> & FormulaChange;
