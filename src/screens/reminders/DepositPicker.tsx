import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { nearDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import type { Deposit } from '../../../core/reminders/api';
import type { Debt } from '../../../core/reminders/debts';
import { Amount } from '../../components/common/Amount';
import { RowGroup } from '../../components/common/RowGroup';
import { TextLink } from '../../components/common/TextLink';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { useToday } from '../../hooks/data/useSnapshot';
import { useDepositChoices } from '../../hooks/reminders/useDeposits';
import { CHOICE_INSET, ChoiceRow } from './ChoiceRow';

const SHOWN_AT_FIRST = 3;
const HINTS = {
  listed: undefined,
  loading: 'Looking for recent deposits…',
  unreachable: 'Other deposits will be listed when you’re connected.',
};

interface DepositPickerProps {
  debt: Debt;
  chosen: Deposit | undefined;
  onChoose: (deposit?: Deposit) => void;
}

export function DepositPicker({ debt, chosen, onChoose }: DepositPickerProps): ReactElement {
  const today = useToday();
  const { possible, unlikely, others } = useDepositChoices(debt);
  const [showingAll, setShowingAll] = useState(false);
  const deposits = [...possible, ...unlikely];
  const atFirst = Math.min(possible.length, SHOWN_AT_FIRST);
  const shown = deposits.filter(({ id }, index) => showingAll || index < atFirst || id === chosen?.id);

  function detailOf({ date, amountCents, unclaimedCents }: Deposit): string {
    const left = unclaimedCents < amountCents ? ` · ${formatCents(unclaimedCents)} left to count` : '';
    return nearDay(date, today) + left;
  }

  return (
    <FieldFrame label="How it came back" hint={HINTS[others]}>
      <View role="radiogroup" aria-label="How it came back">
        <RowGroup inset={CHOICE_INSET}>
          <ChoiceRow role="radio" title="Cash or another way" checked={!chosen} onPress={() => onChoose()} />
          {shown.map((deposit) => (
            <ChoiceRow
              key={deposit.id}
              role="radio"
              title={deposit.merchant}
              detail={detailOf(deposit)}
              trailing={<Amount movement variant="label" cents={deposit.amountCents} />}
              checked={deposit.id === chosen?.id}
              onPress={() => onChoose(deposit)}
            />
          ))}
        </RowGroup>
      </View>
      {shown.length < deposits.length && <TextLink label="Show more deposits" onPress={() => setShowingAll(true)} />}
    </FieldFrame>
  );
}
