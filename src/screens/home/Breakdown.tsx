import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormulaSettings } from '../../../core/balance/api';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import { formatCents } from '../../../core/money';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { CORNER, SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';
import { type BreakdownLine, breakdownLines } from './breakdownLines';

const ICON_SIZE = 16;

interface BreakdownProps {
  settings: FormulaSettings;
  picture: BalancePicture;
  onPress: () => void;
}

const spoken = ({ label, value, beneath }: BreakdownLine): string =>
  `${label} ${typeof value === 'string' ? value : formatCents(value)}${beneath ? `, ${beneath}` : ''}.`;

export function Breakdown({ settings, picture, onPress }: BreakdownProps): ReactElement {
  const lines = breakdownLines(settings, picture);
  const cramped = useCramped();
  return (
    <Tappable aria-label={`${lines.map(spoken).join(' ')} Open the formula`} onPress={onPress} style={styles.lines}>
      {lines.map(({ icon, label, value, beneath }, index) => (
        <View key={index}>
          <View style={!cramped && styles.line}>
            {!cramped && <Icon name={icon} size={ICON_SIZE} />}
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
          {beneath && (
            <Words variant="caption" tone="secondary" style={!cramped && styles.beneath}>
              {beneath}
            </Words>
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
  beneath: { marginLeft: ICON_SIZE + SPACE.sm },
});
