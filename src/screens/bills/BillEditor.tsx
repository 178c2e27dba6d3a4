import { type ReactElement, useState } from 'react';
import { countedAccounts } from '../../../core/accounts/counting';
import type { Bill } from '../../../core/bills/api';
import { nextToPay } from '../../../core/bills/calendar';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow } from '../../components/common/SettingRows';
import { StackPage } from '../../components/common/StackPage';
import { AmountField } from '../../components/forms/AmountField';
import { FormField } from '../../components/forms/FormField';
import { SaveBar } from '../../components/forms/SaveBar';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import type { BillDraft } from '../../hooks/bills/typedBill';
import { useBillForm } from '../../hooks/bills/useBillForm';
import { useOnline } from '../../hooks/data/useOnline';
import type { RootPageProps } from '../../navigation/types';
import { BillSwitches, PaidFromField } from './BillOptions';
import { NoSuchBill } from './NoSuchBill';
import { DueField, RhythmField } from './ScheduleFields';

export function BillEditor({ route }: RootPageProps<'BillEditor'>): ReactElement {
  const { billId, draft } = route.params ?? {};
  const ledger = useLedger();
  // Kept once found, so that the form stays put while its bill is being deleted.
  const [bill, setBill] = useState<Bill>();
  const found = ledger?.bills.find(({ id }) => id === billId);
  if (found && found.id !== bill?.id) setBill(found);

  if (!ledger || (billId && !bill)) return <NoSuchBill modal loading={!ledger} />;
  return <BillForm key={bill?.id} ledger={ledger} bill={bill} draft={draft} />;
}

function startOf(ledger: DatedLedger, bill?: Bill, draft?: BillDraft): BillDraft {
  if (bill) {
    const known = ledger.occurrences.filter(({ billId }) => billId === bill.id);
    return { ...bill, dueOn: nextToPay({ bill, known }, ledger.today)?.dueDate };
  }
  // Under "Any account", a bill named Phone would not be paid by Wren Mobile.
  const checking = countedAccounts(ledger.accounts, ledger.institutions).find(({ type }) => type === 'checking');
  return { accountId: checking?.id ?? null, ...draft };
}

interface BillFormProps {
  ledger: DatedLedger;
  bill?: Bill;
  draft?: BillDraft;
}

function BillForm({ ledger, bill, draft }: BillFormProps): ReactElement {
  const { form, context, remove, ...submission } = useBillForm(
    { start: startOf(ledger, bill, draft), today: ledger.today },
    bill?.id,
  );
  const { control, setFocus, getValues } = form;
  const online = useOnline();
  const [allShown, showAll] = useState(!!bill || getValues('every') !== 'month' || getValues('varies'));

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
        onSubmitEditing={() => getValues('every') === 'month' && setFocus('dueDay')}
      />
      {allShown && <RhythmField control={control} />}
      <DueField control={control} context={context} onDone={submission.submit} />
      {!allShown && (
        <RowGroup>
          <LinkRow
            icon="repeat-outline"
            label="More options"
            hint="Weekly, yearly, or one that varies"
            onPress={() => showAll(true)}
          />
        </RowGroup>
      )}
      <PaidFromField control={control} ledger={ledger} payee={bill?.payee ?? null} />
      <BillSwitches control={control} ledger={ledger} allShown={allShown} />
    </StackPage>
  );
}
