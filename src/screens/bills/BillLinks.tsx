import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { Account } from '../../../core/accounts/api';
import { whyNotCountableAt } from '../../../core/accounts/counting';
import type { Ledger } from '../../../core/balance/smartBalance';
import { ChipGroup } from '../../components/common/Chips';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SettingRows';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormError } from '../../components/forms/FormError';
import { ACCOUNT_ICONS } from '../../constants/icons';
import type { TypedBill } from '../../hooks/bills/typedBill';

/** Accounts that share a name are told apart by their last digits. */
function optionsFor(accounts: readonly Account[]) {
  return accounts.map(({ id, name, mask, type }) => ({
    value: id as string | null,
    label: mask && accounts.some((other) => other.id !== id && other.name === name) ? `${name} ${mask}` : name,
    icon: ACCOUNT_ICONS[type],
  }));
}

/** Where a bill is paid from, whether it pays a card, and whether it counts. */
export function BillLinks({ control, ledger }: { control: Control<TypedBill>; ledger: Ledger }): ReactElement {
  const paidFrom = useController({ control, name: 'accountId' });
  const paysCard = useController({ control, name: 'paysCardId' });
  const included = useController({ control, name: 'includedInSmartBalance' }).field;
  const usable = (account: Account): boolean => !whyNotCountableAt(ledger.institutions, account);
  const sources = ledger.accounts.filter((account) => usable(account) || account.id === paidFrom.field.value);
  const cards = ledger.accounts.filter(
    (account) => (usable(account) && account.type === 'creditCard') || account.id === paysCard.field.value,
  );

  return (
    <>
      {(sources.length > 0 || paidFrom.field.value) && (
        <FieldFrame
          label="Paid from"
          error={paidFrom.fieldState.error?.message}
          hint={
            paidFrom.field.value
              ? 'It counts as paid when this amount leaves that account.'
              : 'It counts as paid when this amount goes to a merchant with a similar name.'
          }
        >
          <ChipGroup
            label="Paid from"
            options={[...optionsFor(sources), { value: null, label: 'Any account' }]}
            value={paidFrom.field.value}
            onChange={paidFrom.field.onChange}
          />
        </FieldFrame>
      )}
      <RowGroup>
        <SwitchRow
          icon="calculator-outline"
          label="Count in smart balance"
          value={included.value}
          onChange={included.onChange}
        />
        {cards.length > 0 && (
          <SwitchRow
            icon="card-outline"
            label="This pays a card"
            hint="Left out while that card’s balance is subtracted, so it never counts twice"
            value={paysCard.field.value !== null}
            onChange={(on) => paysCard.field.onChange(on ? cards[0]?.id : null)}
          >
            {paysCard.field.value && (
              <>
                <ChipGroup
                  label="Card that it pays"
                  options={optionsFor(cards)}
                  value={paysCard.field.value}
                  onChange={paysCard.field.onChange}
                />
                <FormError message={paysCard.fieldState.error?.message} />
              </>
            )}
          </SwitchRow>
        )}
      </RowGroup>
    </>
  );
}
