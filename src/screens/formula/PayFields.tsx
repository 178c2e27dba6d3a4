import { type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { PAY_RHYTHMS, type PayRhythm } from '../../../core/balance/api';
import { needsPayday } from '../../../core/balance/formulaChoices';
import { payOutlook } from '../../../core/balance/pay';
import { isDay } from '../../../core/days';
import { longDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { payeeName } from '../../../core/movements/payee';
import { ChipGroup } from '../../components/common/Chips';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SettingRows';
import { TextLink } from '../../components/common/TextLink';
import { AmountField } from '../../components/forms/AmountField';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormField } from '../../components/forms/FormField';
import { DayField } from '../../components/forms/PickerFields';
import type { FormulaDraft } from '../../hooks/balance/useFormula';

const RHYTHM_NAMES: Record<PayRhythm, string> = {
  week: 'Every week',
  twoWeeks: 'Every two weeks',
  twiceMonthly: '15th and last day',
  month: 'Every month',
};
const RHYTHM_OPTIONS = PAY_RHYTHMS.map((value) => ({ value, label: RHYTHM_NAMES[value] }));

export function PayFields({ draft }: { draft: FormulaDraft }): ReactElement {
  const { control } = draft.form;
  const { value: hasPay, onChange } = useController({ control, name: 'hasPay' }).field;
  const billWindow = useWatch({ control, name: 'billWindow' });
  const on = needsPayday({ hasPay, billWindow });
  const required = billWindow === 'untilPayday';
  return (
    <RowGroup title="Your pay">
      <SwitchRow
        icon="arrow-down"
        tone="green"
        label="Plan with my pay"
        hint={required ? 'Needed to count until payday' : 'Never in the number until it arrives'}
        disabled={required}
        value={on}
        onChange={onChange}
      >
        {on && <Payday draft={draft} />}
      </SwitchRow>
    </RowGroup>
  );
}

function Payday({ draft: { form, ledger } }: { draft: FormulaDraft }): ReactElement {
  const { control } = form;
  const { today, offers } = ledger;
  const rhythm = useController({ control, name: 'payRhythm' }).field;
  const { field: date, fieldState } = useController({ control, name: 'payday' });
  const amount = useWatch({ control, name: 'payAmount' });
  const payday = isDay(date.value) ? { ...ledger.settings.payday, date: date.value, every: rhythm.value } : null;
  const next = payOutlook({ ...ledger, settings: { payday } }, today)?.next;
  const found = offers.pay;

  function takeFound(): void {
    if (!found) return;
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('payday', found.date, options);
    form.setValue('payRhythm', found.every, options);
    form.setValue('payAmount', formatCents(found.amountCents), options);
  }

  return (
    <>
      {found && !amount && (
        <TextLink
          label={`Use what we found: ${payeeName(found.name)}, ${formatCents(found.amountCents)}`}
          onPress={takeFound}
          style={{ justifyContent: 'flex-start' }}
        />
      )}
      <DayField
        label="Payday"
        hint={next ? `The next one is ${longDay(next, today)}.` : 'Your last one or your next one.'}
        error={fieldState.error?.message}
        value={date.value}
        onChange={date.onChange}
      />
      <FieldFrame label="How often">
        <ChipGroup label="How often" options={RHYTHM_OPTIONS} value={rhythm.value} onChange={rhythm.onChange} />
      </FieldFrame>
      <FormField
        as={AmountField}
        control={control}
        name="payAmount"
        optional
        label="Pay you can count on"
        hint="If it varies, use the lowest of the last three."
      />
    </>
  );
}
