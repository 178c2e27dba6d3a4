import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import { speakMovement } from '../../../core/money';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import type { IconButtonProps } from '../../components/common/IconButton';
import { EmptyView, FailedView, LoadingView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import type { Step } from '../../components/lists/NextStep';
import { useKeys } from '../../hooks/device/useKeys';
import { otherState, useReviewing } from '../../hooks/inbox/useReviewing';
import { useTransaction } from '../../hooks/inbox/useTransaction';
import { useLowWindow } from '../../hooks/look/useCramped';
import { useReminderOn } from '../../hooks/reminders/useReminders';
import type { RootPageProps } from '../../navigation/types';
import { announce } from '../../utils/announce';
import { MakeBillRow } from '../bills/MakeBillRow';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { TransactionReminder } from '../reminders/TransactionReminder';
import { LookCard } from './LookCard';
import { Notes } from './Notes';
import { NotATransferRow, VisitsRow } from './RelatedRows';
import { TransactionFacts } from './TransactionFacts';
import { TransactionSummary } from './TransactionSummary';
import { usePlaceInInbox } from './usePlaceInInbox';

export function TransactionDetail({ navigation, route }: RootPageProps<'TransactionDetail'>): ReactElement {
  const { id: askedId, oneByOne = false } = route.params;
  const lookup = useTransaction(askedId);
  const transaction = lookup.status === 'found' ? lookup.transaction : undefined;
  const id = transaction?.id ?? askedId;
  const place = usePlaceInInbox(id, oneByOne);
  const reminded = useReminderOn(id) !== undefined;
  const { mark, undo } = useReviewing();
  const [reminding, setReminding] = useState<{ transaction: Transaction; refund?: boolean } | null>(null);
  const low = useLowWindow();
  const page = useRef<ScrollView>(null);

  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [id]);

  function show(next: Transaction | undefined): void {
    if (!next || !navigation.isFocused()) return;
    navigation.setParams({ id: next.id });
    announce(`${next.merchant}, ${speakMovement(next.amountCents)}`);
  }

  async function move(): Promise<void> {
    if (!transaction) return;
    const next = place?.below ?? place?.above;
    const stored = await mark([transaction], otherState(transaction.state), () => show(transaction));
    if (!stored || transaction.state === 'reviewed') return;
    if (next) show(next);
    else if (navigation.isFocused()) navigation.goBack();
  }

  const up = (): void => show(place?.above);
  const down = (): void => show(place?.below);
  const remind = (): void => setReminding(transaction ? { transaction } : null);
  useKeys({ j: down, k: up, e: move, r: remind, z: undo, escape: navigation.goBack });

  const arrows: IconButtonProps[] = [
    { icon: 'chevron-up', label: 'Previous transaction', disabled: !place?.above, onPress: up },
    { icon: 'chevron-down', label: 'Next transaction', disabled: !place?.below, onPress: down },
  ];
  const frame = { title: place?.words ?? 'Transaction', actions: place ? arrows : [], banner: <ConnectionBanner /> };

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

  const { transaction: shown, details } = lookup;
  const { otherSide, paidBill, returnedBill } = details;
  const sides = otherSide ? [shown, otherSide] : [shown];
  function take(step: Step): void {
    const bill = paidBill ?? returnedBill;
    if (step === 'move') void move();
    else if (step === 'refund') setReminding({ transaction: shown, refund: true });
    else if (bill) navigation.navigate('BillPage', { billId: bill.id });
  }

  const toReview = shown.state === 'toReview';
  const remindInPage = low && !shown.released;
  const reminderButton = (
    <ActionButton
      variant="secondary"
      icon="alarm-outline"
      label={reminded ? 'Change the reminder' : 'Remind me to get reimbursed'}
      onPress={remind}
    />
  );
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
          {!remindInPage && reminderButton}
        </>
      }
    >
      <LookCard transaction={shown} details={details} onTake={take} />
      {remindInPage && reminderButton}
      {sides.map((side) => (
        <TransactionReminder key={side.id} transaction={side} />
      ))}
      <VisitsRow transaction={shown} details={details} />
      <TransactionFacts transaction={shown} details={details} />
      <Notes key={`notes ${id}`} transaction={shown} otherSide={otherSide} />
      {shown.transferId && <NotATransferRow id={id} transferId={shown.transferId} />}
      <MakeBillRow transaction={sides.find(({ amountCents }) => amountCents < 0) ?? shown} paidBillId={paidBill?.id} />
      {reminding && <ReminderSheet {...reminding} onClose={() => setReminding(null)} />}
    </StackPage>
  );
}
