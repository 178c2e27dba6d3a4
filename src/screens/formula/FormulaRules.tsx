import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { BILL_WINDOWS } from '../../../core/balance/api';
import { windowEnd } from '../../../core/balance/window';
import { type Day, isDay, shiftDay } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { ChipGroup } from '../../components/common/Chips';
import { RowGroup } from '../../components/common/RowGroup';
import { SettingRow, SwitchRow } from '../../components/common/SettingRows';
import { AmountField } from '../../components/forms/AmountField';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import type { FormulaDraft } from '../../hooks/balance/useFormula';
import { WINDOW_WORDS } from '../../utils/windowWords';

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

function SubtractBills({ draft }: RuleProps): ReactElement {
  const { control } = draft.form;
  const { today, settings, deposits } = draft.ledger;
  const { value, onChange } = useController({ control, name: 'subtractBills' }).field;
  const [billWindow, date, every] = useWatch({ control, name: ['billWindow', 'payday', 'payRhythm'] });
  const payday = isDay(date) ? { ...settings.payday, date, every } : null;
  const noPayday = billWindow === 'untilPayday' && !payday;
  const hint = noPayday
    ? 'Choose a payday under Your pay'
    : spanWords(today, windowEnd({ billWindow, payday }, today, deposits));
  return (
    <SwitchRow
      icon="calendar-clear-outline"
      label="Subtract upcoming bills"
      hint={hint}
      value={value}
      onChange={onChange}
    >
      <WindowChoice draft={draft} />
    </SwitchRow>
  );
}

const WindowChoice = memo(function WindowChoice({ draft }: RuleProps) {
  const { value, onChange } = useController({ control: draft.form.control, name: 'billWindow' }).field;
  return <ChipGroup fill label="Bill window" options={WINDOW_OPTIONS} value={value} onChange={onChange} />;
});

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
