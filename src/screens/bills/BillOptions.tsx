import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import type { Account } from '../../../core/accounts/api';
import { whyNotCountableAt } from '../../../core/accounts/counting';
import type { Ledger } from '../../../core/balance/smartBalance';
import { isRarerThanMonthly } from '../../../core/bills/schedule';
import { ChipGroup } from '../../components/common/Chips';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SettingRows';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormError } from '../../components/forms/FormError';
import { DayField } from '../../components/forms/PickerFields';
import { ACCOUNT_ICONS } from '../../constants/icons';
import type { TypedBill } from '../../hooks/bills/typedBill';

interface OptionProps {
  control: Control<TypedBill>;
  ledger: Ledger;
}

/** The accounts that count, and the one that is chosen. Those that share a name are told apart by their last digits. */
function optionsFor({ accounts, institutions }: Ledger, chosenId: string | null, fits: (account: Account) => boolean) {
  const offered = accounts.filter(
    (account) => account.id === chosenId || (fits(account) && !whyNotCountableAt(institutions, account)),
  );
  return offered.map(({ id, name, mask, type }) => ({
    value: id as string | null,
    label: mask && offered.some((other) => other.id !== id && other.name === name) ? `${name} ${mask}` : name,
    icon: ACCOUNT_ICONS[type],
  }));
}

export function PaidFromField({ control, ledger, payee }: OptionProps & { payee: string | null }): ReactElement | null {
  const { field, fieldState } = useController({ control, name: 'accountId' });
  const options = optionsFor(ledger, field.value, () => true);
  const when = field.value ? 'this amount leaves that account' : 'this amount goes to a merchant with a similar name';
  if (options.length === 0) return null;
  return (
    <FieldFrame
      label="Paid from"
      error={fieldState.error?.message}
      hint={payee ? `A payment to ${payee} counts, from checking or any card.` : `It counts as paid when ${when}.`}
    >
      <ChipGroup
        label="Paid from"
        options={[...options, { value: null, label: 'Any account' }]}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

function useSwitch(control: Control<TypedBill>, name: 'varies' | 'spread' | 'ends' | 'includedInSmartBalance') {
  const { value, onChange } = useController({ control, name }).field;
  return { value, onChange };
}

/** Until `allShown`, only whether it pays a card, since that is what keeps it from counting twice. */
export function BillSwitches({ control, ledger, allShown }: OptionProps & { allShown: boolean }): ReactElement | null {
  const every = useWatch({ control, name: 'every' });
  const [varies, spread, ends] = [
    useSwitch(control, 'varies'),
    useSwitch(control, 'spread'),
    useSwitch(control, 'ends'),
  ];
  const included = useSwitch(control, 'includedInSmartBalance');
  const lastDate = useController({ control, name: 'lastDate' });
  const paysCard = useController({ control, name: 'paysCardId' });
  const cards = optionsFor(ledger, paysCard.field.value, ({ type }) => type === 'creditCard');
  const repeats = allShown && every !== 'once';
  if (!allShown && cards.length === 0) return null;

  return (
    <RowGroup>
      {repeats && (
        <SwitchRow
          icon="pulse-outline"
          label="The amount varies"
          hint="Sets aside the highest of its last three payments"
          {...varies}
        />
      )}
      {isRarerThanMonthly(every) && (
        <SwitchRow
          icon="layers-outline"
          label="Spread it out"
          hint="Sets a little aside each day, so it’s there when it’s due"
          {...spread}
        />
      )}
      {repeats && (
        <SwitchRow icon="flag-outline" label="It has a last date" {...ends}>
          {ends.value && (
            <DayField
              label="Last date"
              value={lastDate.field.value}
              onChange={lastDate.field.onChange}
              error={lastDate.fieldState.error?.message}
            />
          )}
        </SwitchRow>
      )}
      {cards.length > 0 && (
        <SwitchRow
          icon="card-outline"
          label="This pays a card"
          hint="Left out while that card’s balance is subtracted, so it never counts twice"
          value={paysCard.field.value !== null}
          onChange={(on) => paysCard.field.onChange(on ? cards[0]?.value : null)}
        >
          {paysCard.field.value && (
            <>
              <ChipGroup
                label="Card that it pays"
                options={cards}
                value={paysCard.field.value}
                onChange={paysCard.field.onChange}
              />
              <FormError message={paysCard.fieldState.error?.message} />
            </>
          )}
        </SwitchRow>
      )}
      {allShown && <SwitchRow icon="calculator-outline" label="Count in smart balance" {...included} />}
    </RowGroup>
  );
}
