import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormulaSettings } from '../../../core/api';
import { formatCents } from '../../../core/money';
import type { BalancePicture } from '../../../core/smartBalance';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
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
  /** Null when the member has switched it off. */
  cents: number | null;
}

function linesOf(settings: FormulaSettings, { balance, subtracted }: BalancePicture): Line[] {
  const window = WINDOW_WORDS[settings.billWindow].name.toLowerCase();
  const span = subtracted.some(({ state }) => state === 'waiting') ? `waiting and ${window}` : window;
  const lines: Line[] = [
    { icon: 'wallet-outline', label: 'In checking', cents: balance.checkingCents },
    { icon: 'card-outline', label: 'Owed on cards', cents: settings.subtractCards ? -balance.cardsCents : null },
    {
      icon: 'calendar-clear-outline',
      label: `Bills, ${span}`,
      cents: settings.subtractBills ? -balance.billsCents : null,
    },
  ];
  if (balance.cushionCents) lines.push({ icon: 'umbrella-outline', label: 'Cushion', cents: -balance.cushionCents });
  return lines;
}

/** The lines that add up to the number. */
export function Breakdown({ settings, picture, onPress }: BreakdownProps): ReactElement {
  const lines = linesOf(settings, picture);
  const spoken = lines.map(({ label, cents }) => `${label} ${cents === null ? LEFT_OUT : formatCents(cents)}.`);
  return (
    <Tappable aria-label={`${spoken.join(' ')} Open the formula`} onPress={onPress} style={styles.lines}>
      {lines.map(({ icon, label, cents }) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} size={16} />
          <Words variant="small" tone="secondary" style={styles.label}>
            {label}
          </Words>
          {cents === null ? (
            <Words variant="small" tone="secondary">
              {LEFT_OUT}
            </Words>
          ) : (
            <Amount variant="label" weight="medium" cents={cents} />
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
