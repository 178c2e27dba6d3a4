import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortDay } from '../../../core/dayWords';
import { formatCents, sumCents } from '../../../core/money';
import type { Deposit, Repayment } from '../../../core/reminders/api';
import { type Debt, debtKey, debtsIn, groupByPayer } from '../../../core/reminders/debts';
import { isCountedOn, typedTwins } from '../../../core/reminders/repayments';
import { portionsOf } from '../../../core/reminders/settling';
import { Amount } from '../../components/common/Amount';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { useDepositQuestions } from '../../hooks/reminders/useQuestions';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useRepaymentActions } from '../../hooks/reminders/useRepaymentActions';
import { CHOICE_INSET, ChoiceRow } from './ChoiceRow';
import { FormSheet, NOT_STORED } from './FormSheet';

/** The shares that the deposit goes toward, or the one typed repayment that it is. */
interface Choice {
  keys: string[];
  typedId?: string;
}

/** From a deposit's page: choose what it paid back. */
export function PaidBackSheet({ deposit, onClose }: { deposit: Deposit; onClose: () => void }): ReactElement {
  const today = useToday();
  const { settle, takePlaceOf } = useRepaymentActions();
  const reminders = (useReminders() ?? []).filter(({ transactionId }) => transactionId !== deposit.id);
  const likely = useDepositQuestions().find((question) => question.deposit.id === deposit.id);
  const [start] = useState<Choice>(
    likely?.typed ? { keys: [], typedId: likely.typed.id } : { keys: likely?.debts.map(debtKey) ?? [] },
  );
  const [choice, choose] = useState(start);
  const [problem, setProblem] = useState<string>();

  const keys = new Set(choice.keys);
  const open = debtsIn(reminders).filter((debt) => !isCountedOn(debt, deposit.id));
  const twins = open.flatMap((debt) => typedTwins(debt, deposit).map((typed): [Debt, Repayment] => [debt, typed]));
  const twin = twins.find(([, typed]) => typed.id === choice.typedId);
  const portions = portionsOf(
    open.filter((debt) => keys.has(debtKey(debt))),
    deposit,
  );
  const countedCents = sumCents(portions, ({ cents }) => cents);
  const isLikely = (debts: Debt[]): number => Number(debts.some((debt) => start.keys.includes(debtKey(debt))));
  const groups = groupByPayer(reminders)
    .map((group) => ({
      ...group,
      debts: group.debts.filter((debt) => debt.share.remainingCents && !isCountedOn(debt, deposit.id)),
    }))
    .filter(({ debts }) => debts.length)
    .sort((one, other) => isLikely(other.debts) - isLikely(one.debts));

  function toggle(debts: Debt[]): void {
    const toggled = debts.map(debtKey);
    const others = [...keys].filter((key) => !toggled.includes(key));
    setProblem(undefined);
    choose({ keys: toggled.every((key) => keys.has(key)) ? others : [...others, ...toggled] });
  }

  async function submit(): Promise<void> {
    if (!twin && !portions.length) return setProblem('Choose what it paid back.');
    if (await (twin ? takePlaceOf(twin[0].reminder, twin[1], deposit) : settle(portions, deposit))) onClose();
    else setProblem(NOT_STORED.message);
  }

  function detailOf(debt: Debt): string {
    const day = shortDay(debt.reminder.transaction.date, today);
    const cents = portions.find((portion) => debtKey(portion) === debtKey(debt))?.cents ?? 0;
    if (!keys.has(debtKey(debt)) || cents === debt.share.remainingCents) return day;
    return `${day} · ${cents ? `It covers ${formatCents(cents)} of this` : 'It doesn’t reach this one'}`;
  }

  return (
    <FormSheet
      title="This paid me back"
      subject={`${deposit.merchant} · ${formatCents(deposit.unclaimedCents)} to count`}
      saveLabel={twin ? 'Count it once' : countedCents ? `Count ${formatCents(countedCents)}` : 'Count it'}
      submission={{ submit, busy: false, problem }}
      dirty={false}
      onClose={onClose}
    >
      {twins.length > 0 && (
        <RowGroup title="Typed in already" inset={CHOICE_INSET}>
          {twins.map(([debt, typed]) => (
            <ChoiceRow
              key={`${debtKey(debt)} ${typed.id}`}
              role="checkbox"
              title={`This is the ${formatCents(typed.amountCents)} for ${debt.reminder.transaction.merchant}`}
              detail={[debt.share.fromWhom, shortDay(typed.date, today)].filter(Boolean).join(' · ')}
              checked={typed.id === choice.typedId}
              onPress={() => choose(typed.id === choice.typedId ? { keys: [] } : { keys: [], typedId: typed.id })}
            />
          ))}
        </RowGroup>
      )}
      {groups.map(({ key, name, debts }) => (
        <View key={key} role="group" aria-label={name ?? 'No name given'} style={styles.group}>
          <SectionHeading
            quiet
            title={name ?? 'No name given'}
            link={
              debts.length > 1
                ? {
                    label: debts.every((debt) => keys.has(debtKey(debt))) ? 'Select none' : 'Select all',
                    onPress: () => toggle(debts),
                  }
                : undefined
            }
          />
          <RowGroup inset={CHOICE_INSET}>
            {debts.map((debt) => (
              <ChoiceRow
                key={debtKey(debt)}
                role="checkbox"
                title={debt.reminder.transaction.merchant}
                detail={detailOf(debt)}
                trailing={<Amount variant="label" cents={debt.share.remainingCents} />}
                checked={keys.has(debtKey(debt))}
                onPress={() => toggle([debt])}
              />
            ))}
          </RowGroup>
        </View>
      ))}
      <Words variant="small" tone="secondary">
        {groups.length || twins.length
          ? 'The oldest is counted first, and a reminder that is then paid in full is marked done.'
          : 'Nothing is owed to you just now. Set a reminder on the charge that this paid back, then come here again.'}
      </Words>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
