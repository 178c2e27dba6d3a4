// The fields of an account kept by hand. Each belongs to the form that a `FormProvider` above it gives.
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ACCOUNT_TYPES, type AccountType } from '../../../core/accounts/api';
import { ACCOUNT_TYPE_NAMES } from '../../../core/accounts/counting';
import { ChipGroup } from '../../components/common/Chips';
import { Panel } from '../../components/common/Panel';
import { SwitchRow } from '../../components/common/SettingRows';
import { AmountField } from '../../components/forms/AmountField';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormField } from '../../components/forms/FormField';
import type { BalanceValues, NamingValues } from '../../hooks/statements/useBalanceForms';
import { balanceWord } from './statementWords';

const TYPE_OPTIONS = ACCOUNT_TYPES.map((value) => ({ value, label: ACCOUNT_TYPE_NAMES[value] }));

export function NamingFields(): ReactElement {
  const { control } = useFormContext<NamingValues>();
  const { value, onChange } = useController({ control, name: 'type' }).field;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        icon="pricetag-outline"
        placeholder="Everyday Checking"
        autoCapitalize="words"
      />
      <FieldFrame label="Type">
        <ChipGroup label="Type" options={TYPE_OPTIONS} value={value} onChange={onChange} />
      </FieldFrame>
    </>
  );
}

export function BalanceFields({ type, onSubmit }: { type: AccountType; onSubmit: () => unknown }): ReactElement {
  const { control } = useFormContext<BalanceValues>();
  const { value, onChange } = useController({ control, name: 'belowZero' }).field;
  const onCard = type === 'creditCard';
  return (
    <>
      <FormField
        control={control}
        name="balance"
        as={AmountField}
        label={`${balanceWord(type)} today`}
        hint={onCard ? 'The current balance, with any pending charges.' : 'The available balance that your bank shows.'}
        onSubmitEditing={onSubmit}
      />
      <Panel flush>
        <SwitchRow
          icon="remove-outline"
          label={onCard ? 'It’s overpaid by this much' : 'It’s overdrawn by this much'}
          value={value}
          onChange={onChange}
        />
      </Panel>
    </>
  );
}
