import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { countedAccounts } from '../../../core/accounts/counting';
import type { Bill, BillFields } from '../../../core/bills/api';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { AmountField } from '../../components/forms/AmountField';
import { FormField } from '../../components/forms/FormField';
import { SaveBar } from '../../components/forms/SaveBar';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import { readDueDay } from '../../hooks/bills/typedBill';
import { useBillForm } from '../../hooks/bills/useBillForm';
import { useOnline } from '../../hooks/data/useOnline';
import type { RootPageProps } from '../../navigation/types';
import { BillLinks } from './BillLinks';

const SHORTEST_MONTH = 28;

export function BillEditor({ route, navigation }: RootPageProps<'BillEditor'>): ReactElement {
  const { billId, draft } = route.params ?? {};
  const ledger = useLedger();
  // Kept once found, so that the form stays put while its bill is being deleted.
  const [bill, setBill] = useState<Bill>();
  const found = ledger?.bills.find(({ id }) => id === billId);
  if (found && found.id !== bill?.id) setBill(found);

  if (ledger && (bill || !billId)) return <BillForm key={bill?.id} ledger={ledger} bill={bill} draft={draft} />;
  return (
    <StackPage modal title="Bill">
      {ledger ? (
        <EmptyView icon="calendar-clear-outline" title="This bill is no longer here.">
          <ActionButton variant="secondary" label="Go back" onPress={navigation.goBack} />
        </EmptyView>
      ) : (
        <AwaitingSnapshot />
      )}
    </StackPage>
  );
}

/** The first checking account. Under "Any account", a bill named Phone would never be paid by Wren Mobile. */
function likelyAccountId({ accounts, institutions }: DatedLedger): string | null {
  return countedAccounts(accounts, institutions).find(({ type }) => type === 'checking')?.id ?? null;
}

interface BillFormProps {
  ledger: DatedLedger;
  bill?: Bill;
  draft?: Partial<BillFields>;
}

function BillForm({ ledger, bill, draft }: BillFormProps): ReactElement {
  const { form, remove, ...submission } = useBillForm(
    bill ?? { accountId: likelyAccountId(ledger), ...draft },
    bill?.id,
  );
  const { control, setFocus } = form;
  const online = useOnline();
  const lateInMonth = readDueDay(useWatch({ control, name: 'dueDay' })) > SHORTEST_MONTH;

  return (
    <StackPage
      modal
      title={bill ? 'Edit bill' : 'New bill'}
      actions={
        bill && [{ icon: 'trash-outline', label: 'Delete bill', disabled: !online, onPress: () => remove(bill) }]
      }
      footer={<SaveBar label={bill ? 'Save' : 'Add bill'} {...submission} />}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        icon="receipt-outline"
        placeholder="Rent, phone, gym…"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!bill && !draft}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('amount')}
      />
      <FormField
        as={AmountField}
        control={control}
        name="amount"
        label="Amount"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('dueDay')}
      />
      <FormField
        control={control}
        name="dueDay"
        label="Due day"
        icon="calendar-clear-outline"
        placeholder="1 to 31"
        suffix="of each month"
        hint={lateInMonth ? 'In a shorter month, it’s due on the last day.' : undefined}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        // On a phone that key only puts the keypad away, to show the choices below.
        onSubmitEditing={Platform.OS === 'web' ? submission.submit : undefined}
      />
      <BillLinks control={control} ledger={ledger} />
    </StackPage>
  );
}
