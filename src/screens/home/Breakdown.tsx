import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccountType } from '../../../core/accounts/api';
import type { FormulaSettings } from '../../../core/balance/api';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import { formatCents } from '../../../core/money';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';
import { WINDOW_WORDS } from '../../utils/windowWords';

const LEFT_OUT = 'Not subtracted';

interface BreakdownProps {
  settings: FormulaSettings;
  picture: BalancePicture;
  onPress: () => void;
}

interface Line {
  icon: IconName;
  label: string;
  /** Cents, or why there are none. */
  value: number | string;
}

function linesOf(settings: FormulaSettings, { balance, subtracted, counted }: BalancePicture): Line[] {
  const window = WINDOW_WORDS[settings.billWindow].name.toLowerCase();
  const span = subtracted.some(({ state }) => state === 'waiting') ? `waiting and ${window}` : window;
  const ifKnown = (type: AccountType, cents: number): Line['value'] => {
    const accounts = counted.filter((account) => account.type === type);
    return accounts.length && accounts.every(({ balanceKnown }) => !balanceKnown) ? 'Not known yet' : cents;
  };
  const cards = settings.subtractCards ? ifKnown('creditCard', -balance.cardsCents) : LEFT_OUT;
  const bills = settings.subtractBills ? -balance.billsCents : LEFT_OUT;
  const lines: Line[] = [
    { icon: 'wallet-outline', label: 'In checking', value: ifKnown('checking', balance.checkingCents) },
    { icon: 'card-outline', label: 'Owed on cards', value: cards },
    { icon: 'calendar-clear-outline', label: `Bills, ${span}`, value: bills },
  ];
  if (balance.cushionCents) lines.push({ icon: 'umbrella-outline', label: 'Cushion', value: -balance.cushionCents });
  return lines;
}

/** The lines that add up to the number. */
export function Breakdown({ settings, picture, onPress }: BreakdownProps): ReactElement {
  const lines = linesOf(settings, picture);
  const cramped = useCramped();
  const spoken = lines.map(({ label, value }) => `${label} ${typeof value === 'string' ? value : formatCents(value)}.`);
  return (
    <Tappable aria-label={`${spoken.join(' ')} Open the formula`} onPress={onPress} style={styles.lines}>
      {lines.map(({ icon, label, value }) => (
        <View key={icon} style={!cramped && styles.line}>
          {!cramped && <Icon name={icon} size={16} />}
          <Words variant="small" tone="secondary" style={!cramped && styles.label}>
            {label}
          </Words>
          {typeof value === 'string' ? (
            <Words variant="small" tone="secondary">
              {value}
            </Words>
          ) : (
            <Amount variant="label" weight="medium" cents={value} />
          )}
        </View>
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.sm, paddingTop: SPACE.xs, borderRadius: CORNER.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
