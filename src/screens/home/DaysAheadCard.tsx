import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CashPath, type CashStep, daysAhead } from '../../../core/balance/daysAhead';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import type { Day } from '../../../core/days';
import { nearDay, shortDay } from '../../../core/dayWords';
import { formatCents, formatMovement } from '../../../core/money';
import { StepChart } from '../../components/charts/StepChart';
import { Amount } from '../../components/common/Amount';
import { Panel, Rule } from '../../components/common/Panel';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useIsStale } from '../../hooks/balance/useIsStale';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { useCramped } from '../../hooks/look/useCramped';
import { isStillFinding, needsPayAmount, perDayWords } from './homeWords';

/** A line may otherwise break between a minus sign and its amount. */
const unbroken = (text: string): string => text.replaceAll('−', '−\u2060');

function stepName({ kind, billNames }: CashStep): string {
  if (kind === 'pay') return 'Your pay';
  return `${kind === 'spread' ? 'Put by for ' : ''}${billNames.join(', ')}`;
}

const stepWords = (step: CashStep, today: Day): string =>
  `${nearDay(step.day, today)}: ${stepName(step)}, ${formatMovement(step.changeCents)}. ${formatCents(step.leftCents)} left.`;

function pathWords({ from, through, startCents, steps, lowest, endCents }: CashPath): string {
  const ends = `From ${formatCents(startCents)} now to ${formatCents(endCents)} on ${shortDay(through)}.`;
  const low = lowest && lowest.leftCents < endCents ? [`Lowest on ${shortDay(lowest.day)}.`] : [];
  return [ends, ...low, ...steps.map((step) => stepWords(step, from))].join(' ');
}

interface DaysAheadProps {
  ledger: DatedLedger;
  picture: BalancePicture;
}

export function DaysAheadCard({ ledger, picture }: DaysAheadProps): ReactElement | null {
  const { today } = ledger;
  const [listed, setListed] = useState(false);
  const [touched, setTouched] = useState<CashStep>();
  const cramped = useCramped();
  const path = useMemo(() => daysAhead(picture, today), [picture, today]);
  const hasSteps = path.steps.length > 0;
  const perDay = perDayWords(ledger, picture, useIsStale(picture.balance));
  if (!hasSteps && !perDay) return null;

  const { balance } = picture;
  const next = picture.ahead.bills.find(({ state, dueDate }) => state === 'due' && dueDate <= path.through);
  const taken = [balance.cardsCents && 'cards', balance.cushionCents && 'cushion'].filter(Boolean).join(' and ');
  const named = path.steps.find(({ day, kind }) => day === touched?.day && kind === touched.kind);
  return (
    <Panel role="region" aria-label="Days ahead" style={styles.card}>
      <View style={styles.ends}>
        <Words level={2} weight="semibold">
          Days ahead
        </Words>
        {next && (
          <Words variant="caption" tone="secondary" style={styles.shrinking}>
            Next: {next.bill.name}, {shortDay(next.dueDate)}
          </Words>
        )}
      </View>
      {hasSteps && (
        <>
          <StepChart path={path} label={pathWords(path)} touched={named} onTouch={setTouched} />
          {named && <Words variant="caption">{unbroken(stepWords(named, today))}</Words>}
          <Rule />
        </>
      )}
      <View style={cramped ? styles.stacked : styles.row}>
        <View style={!cramped && styles.grown}>
          <PerDay ledger={ledger} picture={picture} words={perDay} />
        </View>
        {hasSteps && <TextLink inline label={listed ? 'Hide list' : 'List'} onPress={() => setListed(!listed)} />}
      </View>
      {hasSteps && listed && <StepList path={path} taken={taken} />}
    </Panel>
  );
}

function PerDay({ ledger, picture, words }: DaysAheadProps & { words: string | null }): ReactElement {
  const navigation = useNavigation();
  if (needsPayAmount(ledger, picture) && !isStillFinding(ledger)) {
    const addPay = (): void => navigation.navigate('Formula', { part: 'pay' });
    return <TextLink label="Add your pay to see a daily amount" onPress={addPay} style={styles.start} />;
  }
  return (
    <Words variant="small" tone="secondary">
      {words && <Amount variant="small" cents={picture.balance.perDayCents} />}
      {words ? ` ${words}` : 'One day at a time.'}
    </Words>
  );
}

/** `taken` names what has come off checking before the first step. */
function StepList({ path, taken }: { path: CashPath; taken: string }): ReactElement {
  const cramped = useCramped();
  return (
    <View role="list" style={styles.list}>
      <Words role="listitem" variant="caption" tone="secondary">
        {unbroken(`${formatCents(path.startCents)} today${taken && `, after ${taken}`}`)}
      </Words>
      {path.steps.map((step, index) => (
        <View key={index} role="listitem" accessible style={!cramped && styles.row}>
          <View style={!cramped && styles.grown}>
            <Words variant="label">{stepName(step)}</Words>
            <Words variant="caption" tone="secondary">
              {nearDay(step.day, path.from)}
              {step === path.lowest && ' · the lowest day'}
            </Words>
          </View>
          <View style={!cramped && styles.sums}>
            <Amount movement variant="label" weight="medium" cents={step.changeCents} />
            <Words variant="caption" tone="secondary">
              {formatCents(step.leftCents)} left
            </Words>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  list: { gap: SPACE.sm, marginTop: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  ends: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  stacked: { alignItems: 'flex-start', gap: SPACE.md },
  start: { justifyContent: 'flex-start' },
  grown: { flex: 1 },
  shrinking: { flexShrink: 1 },
  sums: { alignItems: 'flex-end' },
});
