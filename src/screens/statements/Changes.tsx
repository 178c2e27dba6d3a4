import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortDay } from '../../../core/dayWords';
import type { ImportOutcome } from '../../../core/statements/api';
import { groupDigits } from '../../../core/text';
import { Amount } from '../../components/common/Amount';
import { Icon } from '../../components/common/Icon';
import { Panel, Rule } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../hooks/data/useSnapshot';
import { balanceWord } from './statementWords';

const FIGURE = { variant: 'small', weight: 'medium' } as const;

export function Changes({
  outcome: { added, repeated, inCents, outCents, balance, account },
}: {
  outcome: ImportOutcome;
}): ReactElement {
  const today = useToday();
  return (
    <Panel style={styles.lines}>
      <Line icon="add-circle-outline" label="New transactions">
        <Words {...FIGURE}>{groupDigits(added)}</Words>
      </Line>
      <Line icon="checkmark-circle-outline" label="Already here">
        <Words {...FIGURE}>{groupDigits(repeated)}</Words>
      </Line>
      <Line icon="arrow-down-outline" label="Money in">
        <Amount {...FIGURE} movement cents={inCents} />
      </Line>
      <Line icon="arrow-up-outline" label="Money out">
        <Amount {...FIGURE} movement cents={0 - outCents} />
      </Line>
      {balance && (
        <>
          <Rule />
          <Line icon="wallet-outline" label={`${balanceWord(account.type)} on ${shortDay(balance.date, today)}`}>
            <Amount {...FIGURE} cents={balance.cents} />
          </Line>
        </>
      )}
    </Panel>
  );
}

function Line({ icon, label, children }: { icon: IconName; label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <View style={styles.label}>
        <Icon name={icon} size={16} />
        <Words variant="small" tone="secondary" style={styles.words}>
          {label}
        </Words>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, flexShrink: 1 },
  words: { flexShrink: 1 },
});
