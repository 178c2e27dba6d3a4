import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { nearDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import type { Deposit, Reminder } from '../../../core/reminders/api';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { RowGroup } from '../../components/common/RowGroup';
import { Tappable } from '../../components/common/Tappable';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { useDepositChoices } from '../../hooks/reminders/useDeposits';

const SHOWN_AT_FIRST = 3;
const HINTS = {
  listed: undefined,
  loading: 'Looking for recent deposits…',
  unreachable: 'Other deposits will be listed when you’re connected.',
};

interface DepositPickerProps {
  reminder: Reminder;
  chosen: Deposit | undefined;
  onChoose: (deposit?: Deposit) => void;
}

export function DepositPicker({ reminder, chosen, onChoose }: DepositPickerProps): ReactElement {
  const today = useToday();
  const { deposits, others } = useDepositChoices(reminder);
  const [showingAll, setShowingAll] = useState(false);
  const shown = deposits.filter(({ id }, index) => showingAll || index < SHOWN_AT_FIRST || id === chosen?.id);

  function detailOf({ date, amountCents, unclaimedCents }: Deposit): string {
    const left = unclaimedCents < amountCents ? ` · ${formatCents(unclaimedCents)} left to count` : '';
    return nearDay(date, today) + left;
  }

  return (
    <FieldFrame label="How it came back" hint={HINTS[others]}>
      <View role="radiogroup" aria-label="How it came back">
        <RowGroup inset={48}>
          <Choice title="Cash or another way" checked={!chosen} onPress={() => onChoose()} />
          {shown.map((deposit) => (
            <Choice
              key={deposit.id}
              title={deposit.merchant}
              detail={detailOf(deposit)}
              cents={deposit.amountCents}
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

interface ChoiceProps {
  title: string;
  detail?: string;
  cents?: number;
  checked: boolean;
  onPress: () => void;
}

function Choice({ title, detail, cents, checked, onPress }: ChoiceProps): ReactElement {
  return (
    <Tappable role="radio" aria-checked={checked} onPress={onPress} style={styles.choice}>
      <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} size={22} tone={checked ? 'blue' : 'secondary'} />
      <View style={styles.wording}>
        <Words variant="label" numberOfLines={2}>
          {title}
        </Words>
        {detail ? (
          <Words variant="caption" tone="secondary">
            {detail}
          </Words>
        ) : null}
      </View>
      {cents !== undefined && <Amount movement variant="label" cents={cents} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md, paddingHorizontal: 14 },
  wording: { flex: 1 },
});
