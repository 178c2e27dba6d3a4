// The switches for each account and each bill.
import { memo, type ReactElement } from 'react';
import type { Account } from '../../../core/accounts/api';
import { whyNotCountableAt } from '../../../core/accounts/counting';
import { countedCards, wholeCards } from '../../../core/balance/cards';
import type { Bill } from '../../../core/bills/api';
import { scheduleWords } from '../../../core/bills/schedule';
import { whyBillStaysOut } from '../../../core/bills/setAside';
import { formatCents } from '../../../core/money';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SettingRows';
import { ACCOUNT_ICONS } from '../../constants/icons';
import { type FormulaDraft, useInclusion, useLedgerAfter } from '../../hooks/balance/useFormula';

export function AccountSwitches({ draft }: { draft: FormulaDraft }): ReactElement | null {
  const { accounts, institutions } = draft.ledger;
  if (!accounts.length) return null;
  const rows = accounts.map((account) => ({
    account,
    reason: whyNotCountableAt(institutions, account),
  }));
  const rank = ({ account, reason }: (typeof rows)[number]): number =>
    reason ? 2 : Number(account.type !== 'checking');
  return (
    <RowGroup title="Accounts to count">
      {rows
        .sort((one, other) => rank(one) - rank(other))
        .map((row) => (
          <AccountSwitch key={row.account.id} draft={draft} {...row} />
        ))}
    </RowGroup>
  );
}

function balanceWords({ type, balanceCents, balanceKnown }: Account): string {
  if (!balanceKnown) return 'Balance not known yet';
  if (type !== 'creditCard') return formatCents(balanceCents);
  return balanceCents < 0 ? 'Overpaid, so nothing is owed' : `${formatCents(balanceCents)} owed`;
}

interface AccountSwitchProps {
  draft: FormulaDraft;
  account: Account;
  /** Why it cannot be counted. */
  reason: string | null;
}

function AccountSwitch({ draft, account, reason }: AccountSwitchProps): ReactElement {
  const { value, onChange } = useInclusion(draft, account);
  return (
    <SwitchRow
      icon={ACCOUNT_ICONS[account.type]}
      label={account.name}
      hint={reason ?? balanceWords(account)}
      disabled={reason !== null}
      value={value && !reason}
      onChange={onChange}
    />
  );
}

export function BillSwitches({ draft }: { draft: FormulaDraft }): ReactElement | null {
  const bills = [...draft.ledger.bills].sort((one, other) => one.dueDay - other.dueDay);
  if (!bills.length) return null;
  return (
    <RowGroup title="Bills to count">
      {bills.map((bill) => {
        const Row = bill.paysCardId ? CardPaymentSwitch : BillSwitch;
        return <Row key={bill.id} draft={draft} bill={bill} />;
      })}
    </RowGroup>
  );
}

interface BillSwitchProps {
  draft: FormulaDraft;
  bill: Bill;
}

const BillSwitch = memo(function BillSwitch({ draft, bill, reason }: BillSwitchProps & { reason?: string | null }) {
  return (
    <SwitchRow
      icon="calendar-clear-outline"
      label={bill.name}
      hint={reason ?? `${formatCents(bill.amountCents)} · ${scheduleWords(bill.schedule)}`}
      {...useInclusion(draft, bill)}
    />
  );
});

/** Unlike other bills, it depends on other choices: it stays out while its card's whole debt is subtracted. */
function CardPaymentSwitch({ draft, bill }: BillSwitchProps): ReactElement {
  const cards = wholeCards(countedCards(useLedgerAfter(draft), draft.ledger.today));
  return (
    <BillSwitch draft={draft} bill={bill} reason={whyBillStaysOut({ ...bill, includedInSmartBalance: true }, cards)} />
  );
}
