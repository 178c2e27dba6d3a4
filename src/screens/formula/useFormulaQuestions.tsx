import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { openCards } from '../../../core/balance/formulaChoices';
import { payOutlook } from '../../../core/balance/pay';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useFormulaAnswers } from '../../hooks/balance/useFormulaAnswers';
import { type DatedLedger, useLedger } from '../../hooks/balance/useLedger';
import { useOnline } from '../../hooks/data/useOnline';
import type { HomeQuestion } from '../../types/questions';
import { hasSeenPast } from '../../utils/seenPast';

function usePayQuestions(ledger: DatedLedger | null): HomeQuestion[] {
  const navigation = useNavigation();
  const online = useOnline();
  const { confirmPay } = useFormulaAnswers();
  const pay = useMemo(() => ledger && payOutlook(ledger, ledger.today), [ledger]);
  if (!ledger || !pay?.short || !hasSeenPast(ledger, pay.accountId, pay.short.day)) return [];
  const { payday, short } = pay;
  const setCents = payday.amountCents ?? 0;
  const [usual, came, day] = [formatCents(setCents), formatCents(short.amountCents), shortDay(short.day)];
  const box = short.amountCents ? (
    <QuestionBox
      question="Has your pay changed?"
      detail={`${came} came for ${day}, not ${usual}. For now we’re planning with ${came}.`}
      yesLabel={`Use ${came}`}
      noLabel="Only this once"
      onYes={() => confirmPay({ ...payday, amountCents: short.amountCents })}
      onNo={() => confirmPay(payday)}
      disabled={!online}
    />
  ) : (
    <QuestionBox
      question="Is your pay still coming?"
      detail={`We haven’t seen it for ${day}, so for now we’re planning without it.`}
      yesLabel="Yes, it is"
      noLabel="Change my pay"
      onYes={() => confirmPay(payday)}
      onNo={() => navigation.navigate('Formula', { part: 'pay' })}
      disabled={!online}
    />
  );
  return [{ key: `pay ${short.day}`, stakeCents: setCents - short.amountCents, box }];
}

function useInterestQuestions(ledger: DatedLedger | null): HomeQuestion[] {
  const navigation = useNavigation();
  const online = useOnline();
  const { declinePayDown } = useFormulaAnswers();
  return (ledger ? openCards(ledger) : []).flatMap(({ id, name, balanceCents }) => {
    const interestCents = ledger?.cardDebts.find(({ cardId }) => cardId === id)?.interestCents;
    if (!interestCents || balanceCents <= 0) return [];
    const box = (
      <QuestionBox
        question={`Are you paying ${name} down?`}
        detail={`It charged ${formatCents(interestCents)} in interest. We can count just your monthly payment and new spending.`}
        yesLabel="Yes, set it up"
        noLabel="I pay it in full"
        onYes={() => navigation.navigate('Formula', { part: 'cards', payDown: id })}
        onNo={() => declinePayDown(id)}
        disabled={!online}
      />
    );
    return [{ key: `pay down ${id}`, stakeCents: balanceCents, box }];
  });
}

/** A payday that fell short, and a card that was charged interest. */
export function useFormulaQuestions(): HomeQuestion[] {
  const ledger = useLedger();
  return [...usePayQuestions(ledger), ...useInterestQuestions(ledger)];
}
