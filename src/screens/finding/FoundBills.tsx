import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { newBill } from '../../../core/bills/newBill';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { IconDisc } from '../../components/common/Icon';
import { EmptyView } from '../../components/common/PageStates';
import { RowGroup } from '../../components/common/RowGroup';
import { StackPage } from '../../components/common/StackPage';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { SaveBar } from '../../components/forms/SaveBar';
import { SPACE } from '../../constants/tokens';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useShowToast } from '../../hooks/feedback/useShowToast';
import { useOffers } from '../../hooks/finding/useOffers';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import type { RootPageProps } from '../../navigation/types';
import { billIcon } from '../../utils/billWords';
import { failureMessage } from '../../utils/requestFailure';
import { OfferRow } from './OfferRow';
import { OfferSheet } from './OfferSheet';
import { answeredWords, billLine, foundWords, payLine } from './offerWords';
import { PreviewCard } from './PreviewCard';

export function FoundBills({ navigation, route }: RootPageProps<'FoundBills'>): ReactElement {
  const today = useSnapshot((snapshot) => snapshot.today);
  const showToast = useShowToast();
  const review = useOffers();
  // Answering empties the offers, and the page must not flash that on its way out.
  const [answering, setAnswering] = useState<typeof review>();
  const { bills, pay, looking, preview, edit } = answering ?? review;
  const leave = useLeaveGuard(review.typed);
  const [openId, setOpenId] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const offers = pay ? [...bills, pay] : bills;
  const opened = offers.find(({ id }) => id === openId);
  const nothingToShow = today !== undefined && offers.length === 0 && !looking && route.params?.afterHistory;

  useEffect(() => {
    if (nothingToShow) navigation.goBack();
  }, [nothingToShow, navigation]);

  async function submit(): Promise<void> {
    setProblem(undefined);
    setAnswering(review);
    try {
      await review.answer();
      showToast({ message: answeredWords(review) });
      leave();
    } catch (error) {
      setAnswering(undefined);
      setProblem(failureMessage(error));
    }
  }

  if (today === undefined || offers.length === 0) {
    return (
      <StackPage modal title="Your bills" banner={<ConnectionBanner />}>
        {today === undefined ? <AwaitingSnapshot /> : <NothingYet looking={looking} onLeave={navigation.goBack} />}
      </StackPage>
    );
  }

  const rowOf = (id: string) => ({ onOpen: () => setOpenId(id), onTick: (ticked: boolean) => edit(id, { ticked }) });
  const footer = (
    <>
      {offers.some(({ ticked }) => !ticked) && (
        <Words variant="small" tone="secondary" align="center">
          We won’t suggest the unticked ones again.
        </Words>
      )}
      <SaveBar
        label={offers.some(({ ticked }) => ticked) ? 'These look right' : 'None of these'}
        submit={submit}
        busy={answering !== undefined}
        problem={problem}
      />
      <ActionButton compact variant="quiet" label="Not now" onPress={navigation.goBack} />
    </>
  );
  return (
    <StackPage
      modal
      pinned
      title={foundWords(bills.length)}
      banner={<ConnectionBanner />}
      raised={preview && bills.length > 0 ? <PreviewCard {...preview} /> : undefined}
      footer={footer}
    >
      {bills.length > 0 && (
        <View style={styles.group}>
          <Heading title="From your history" remark="Tap one to change it" />
          <RowGroup inset={0}>
            {bills.map((bill) => (
              <OfferRow
                key={bill.id}
                offer={bill}
                look={billIcon({ ...newBill(bill, today), category: bill.category })}
                line={billLine(bill, today)}
                {...rowOf(bill.id)}
              />
            ))}
            <Tappable onPress={() => navigation.navigate('BillEditor')} style={styles.add}>
              <IconDisc size={36} name="add" />
              <Words weight="medium" tone="blue" style={styles.rest}>
                Add one we missed
              </Words>
            </Tappable>
          </RowGroup>
        </View>
      )}
      {pay && (
        <View style={styles.group}>
          <Heading title={bills.length > 0 ? 'And your pay' : 'Your pay'} remark="Not counted until it arrives" />
          <RowGroup>
            <OfferRow
              offer={pay}
              look={{ name: 'arrow-down', tone: 'green' }}
              amountTone="green"
              line={payLine(pay, today)}
              {...rowOf(pay.id)}
            />
          </RowGroup>
        </View>
      )}
      {looking && (
        <Words variant="small" tone="secondary" align="center">
          Your bank is still sending older history, so more may follow.
        </Words>
      )}
      {opened && (
        <OfferSheet offer={opened} onEdit={(change) => edit(opened.id, change)} onClose={() => setOpenId(undefined)} />
      )}
    </StackPage>
  );
}

function Heading({ title, remark }: { title: string; remark: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Words level={2} variant="label" weight="semibold" tone="secondary" style={styles.shrinks}>
        {title}
      </Words>
      <Words variant="small" tone="secondary" style={styles.shrinks}>
        {remark}
      </Words>
    </View>
  );
}

function NothingYet({ looking, onLeave }: { looking: boolean; onLeave(): void }): ReactElement {
  return looking ? (
    <EmptyView
      icon="search-outline"
      title="Looking for your bills"
      message="Your history is on its way, which can take a minute. You don’t have to wait: Home will show what we find."
    >
      <ActionButton variant="secondary" label="Go on" onPress={onLeave} />
    </EmptyView>
  ) : (
    <EmptyView
      icon="checkmark-outline"
      title="Nothing new to check"
      message="When a payment starts to repeat, we’ll suggest it on Home."
    >
      <ActionButton variant="secondary" label="Done" onPress={onLeave} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  rest: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingTop: SPACE.xs,
  },
  shrinks: { flexShrink: 1 },
});
