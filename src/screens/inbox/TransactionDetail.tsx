import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import type { Transaction } from '../../../core/api';
import { speakMovement } from '../../../core/money';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import type { IconButtonProps } from '../../components/common/IconButton';
import { EmptyView, FailedView, LoadingView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { useKeys } from '../../hooks/useKeys';
import { useReminderOn } from '../../hooks/useReminders';
import { otherState, useReviewing } from '../../hooks/useReviewing';
import { useTransaction } from '../../hooks/useTransaction';
import type { RootPageProps } from '../../navigation/types';
import { announce } from '../../utils/announce';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { TransactionReminder } from '../reminders/TransactionReminder';
import { MakeBillRow } from './MakeBillRow';
import { NoteField } from './NoteField';
import { TransactionFacts } from './TransactionFacts';
import { TransactionSummary } from './TransactionSummary';
import { useWalk } from './useWalk';

/** The second half of a double tap would land on the next transaction's button. */
const DOUBLE_TAP_MS = 400;

export function TransactionDetail({ navigation, route }: RootPageProps<'TransactionDetail'>): ReactElement {
  const { id, walk: walking = false } = route.params;
  const lookup = useTransaction(id);
  const transaction = lookup.status === 'found' ? lookup.transaction : undefined;
  const walk = useWalk(id, walking);
  const reminded = useReminderOn(id) !== undefined;
  const { mark, undo } = useReviewing();
  const [reminding, setReminding] = useState<Transaction | null>(null);
  const page = useRef<ScrollView>(null);
  const moving = useRef(false);

  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [id]);

  // The note is at the foot of the page, where the keyboard would cover it.
  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () => page.current?.scrollToEnd());
    return () => keyboard.remove();
  }, []);

  function show(next: Transaction | undefined): void {
    if (!next || !navigation.isFocused()) return;
    navigation.setParams({ id: next.id });
    announce(`${next.merchant}, ${speakMovement(next.amountCents)}`);
  }

  async function move(): Promise<void> {
    if (!transaction || moving.current) return;
    moving.current = true;
    const next = walk?.below ?? walk?.above;
    const stored = await mark([transaction], otherState(transaction.state), () => show(transaction));
    setTimeout(() => (moving.current = false), DOUBLE_TAP_MS);
    if (!stored || transaction.state === 'reviewed') return;
    if (next) show(next);
    else if (navigation.isFocused()) navigation.goBack();
  }

  const up = (): void => show(walk?.above);
  const down = (): void => show(walk?.below);
  const remind = (): void => setReminding(transaction ?? null);
  useKeys({ j: down, k: up, e: move, r: remind, z: undo, escape: navigation.goBack });

  const arrows: IconButtonProps[] = [
    { icon: 'chevron-up', label: 'Previous transaction', disabled: !walk?.above, onPress: up },
    { icon: 'chevron-down', label: 'Next transaction', disabled: !walk?.below, onPress: down },
  ];
  const frame = { title: walk?.place ?? 'Transaction', actions: walk ? arrows : [], banner: <ConnectionBanner /> };

  if (lookup.status !== 'found') {
    return (
      <StackPage {...frame}>
        {lookup.status === 'loading' && <LoadingView />}
        {lookup.status === 'failed' && <FailedView onRetry={lookup.retry} />}
        {lookup.status === 'gone' && (
          <EmptyView
            icon="leaf-outline"
            title="This one is no longer here."
            message="Its account may have been removed. There’s nothing you need to do."
          >
            <ActionButton variant="secondary" label="Go back" onPress={navigation.goBack} />
          </EmptyView>
        )}
      </StackPage>
    );
  }

  const { transaction: shown, paidBill } = lookup;
  const toReview = shown.state === 'toReview';
  return (
    <StackPage
      {...frame}
      scrollRef={page}
      raised={<TransactionSummary transaction={shown} />}
      footer={
        <>
          {!shown.released && (
            <ActionButton
              variant={toReview ? 'primary' : 'secondary'}
              icon={toReview ? 'checkmark' : 'arrow-undo-outline'}
              label={toReview ? 'Mark reviewed' : 'Move back to review'}
              onPress={() => void move()}
            />
          )}
          <ActionButton
            variant="secondary"
            icon="alarm-outline"
            label={reminded ? 'Change the reminder' : 'Remind me to get reimbursed'}
            onPress={remind}
          />
        </>
      }
    >
      <TransactionReminder key={`reminder ${id}`} transaction={shown} />
      <TransactionFacts transaction={shown} paidBill={paidBill} />
      <NoteField key={`note ${id}`} transaction={shown} />
      <MakeBillRow transaction={shown} paidBillId={paidBill?.id} />
      {reminding && <ReminderSheet transaction={reminding} onClose={() => setReminding(null)} />}
    </StackPage>
  );
}
