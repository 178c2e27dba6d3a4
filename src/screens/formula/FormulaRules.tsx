import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { BILL_WINDOWS, PAY_RHYTHMS, type Payday, type PayRhythm } from '../../../core/balance/api';
import { PAYDAY_NEEDED } from '../../../core/balance/schemas';
import { nextPayday, windowEnd } from '../../../core/balance/window';
import { type Day, isDay, shiftDay } from '../../../core/days';
import { longDay, shortDay } from '../../../core/dayWords';
import { ChipGroup } from '../../components/common/Chips';
import { RowGroup } from '../../components/common/RowGroup';
import { SettingRow, SwitchRow } from '../../components/common/SettingRows';
import { AmountField } from '../../components/forms/AmountField';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import { DayField } from '../../components/forms/PickerFields';
import type { FormulaDraft } from '../../hooks/balance/useFormula';
import { WINDOW_WORDS } from '../../utils/windowWords';

const RHYTHM_NAMES: Record<PayRhythm, string> = {
  week: 'Every week',
  twoWeeks: 'Every two weeks',
  twiceMonthly: '15th and last day',
  month: 'Every month',
};
const RHYTHM_OPTIONS = PAY_RHYTHMS.map((value) => ({ value, label: RHYTHM_NAMES[value] }));
const WINDOW_OPTIONS = BILL_WINDOWS.map((value) => ({ value, label: WINDOW_WORDS[value].name }));

interface RuleProps {
  draft: FormulaDraft;
}

export function FormulaRules({ draft }: RuleProps): ReactElement {
  return (
    <RowGroup title="What to set aside">
      <SubtractCards draft={draft} />
      <SubtractBills draft={draft} />
      <CountUntilPaid draft={draft} />
      <Cushion draft={draft} />
    </RowGroup>
  );
}

function SubtractCards({ draft }: RuleProps): ReactElement {
  const { value, onChange } = useController({ control: draft.form.control, name: 'subtractCards' }).field;
  return <SwitchRow icon="card-outline" label="Subtract card balances" value={value} onChange={onChange} />;
}

function spanWords(today: Day, end: Day): string {
  const tomorrow = shiftDay(today, 1);
  if (end === today) return 'Today is the month’s last day';
  return end === tomorrow ? 'Due tomorrow' : `Due ${shortDay(tomorrow)} to ${shortDay(end, today)}`;
}

const paydayOf = (date: string, every: PayRhythm): Payday | null => (isDay(date) ? { date, every } : null);

function SubtractBills({ draft }: RuleProps): ReactElement {
  const { control } = draft.form;
  const { today } = draft.ledger;
  const { value, onChange } = useController({ control, name: 'subtractBills' }).field;
  const [billWindow, date, rhythm] = useWatch({ control, name: ['billWindow', 'payday', 'payRhythm'] });
  const payday = paydayOf(date, rhythm);
  const untilPayday = billWindow === 'untilPayday';
  const hint =
    untilPayday && !payday
      ? PAYDAY_NEEDED
      : spanWords(today, windowEnd({ billWindow, payday }, today, draft.ledger.deposits));

  return (
    <SwitchRow
      icon="calendar-clear-outline"
      label="Subtract upcoming bills"
      hint={hint}
      value={value}
      onChange={onChange}
    >
      <WindowChoice draft={draft} />
      {untilPayday && <PaydayFields draft={draft} />}
    </SwitchRow>
  );
}

const WindowChoice = memo(function WindowChoice({ draft }: RuleProps) {
  const { value, onChange } = useController({ control: draft.form.control, name: 'billWindow' }).field;
  return <ChipGroup fill label="Bill window" options={WINDOW_OPTIONS} value={value} onChange={onChange} />;
});

function PaydayFields({ draft }: RuleProps): ReactElement {
  const { control } = draft.form;
  const { today } = draft.ledger;
  const rhythm = useController({ control, name: 'payRhythm' }).field;
  const { field: date, fieldState } = useController({ control, name: 'payday' });
  const payday = paydayOf(date.value, rhythm.value);
  const hint = payday
    ? `The next one is ${longDay(nextPayday(payday, today), today)}.`
    : 'Your last one or your next one.';

  return (
    <>
      <DayField
        label="Payday"
        hint={hint}
        error={fieldState.error?.message}
        value={date.value}
        onChange={date.onChange}
      />
      <FieldFrame label="How often">
        <ChipGroup label="How often" options={RHYTHM_OPTIONS} value={rhythm.value} onChange={rhythm.onChange} />
      </FieldFrame>
    </>
  );
}

function CountUntilPaid({ draft }: RuleProps): ReactElement {
  const { control } = draft.form;
  const { value, onChange } = useController({ control, name: 'countUntilPaid' }).field;
  const subtractBills = useWatch({ control, name: 'subtractBills' });
  return (
    <SwitchRow
      icon="hourglass-outline"
      label="Count bills until they’re paid"
      hint={subtractBills ? 'Even after the due date' : 'Only while bills are subtracted'}
      disabled={!subtractBills}
      value={value}
      onChange={onChange}
    />
  );
}

function Cushion({ draft }: RuleProps): ReactElement {
  const { control } = draft.form;
  const { error } = useController({ control, name: 'cushion' }).fieldState;
  return (
    <SettingRow
      icon="umbrella-outline"
      label="Cushion"
      hint="A little kept back"
      trailing={<FormField small as={AmountField} control={control} name="cushion" label="Cushion" />}
    >
      {error && <FormError message={error.message} />}
    </SettingRow>
  );
}
