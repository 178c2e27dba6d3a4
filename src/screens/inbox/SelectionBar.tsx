import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewState } from '../../../core/inbox/api';
import { groupDigits } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { SPACE } from '../../constants/tokens';
import { SeveralRemindersSheet } from '../reminders/SeveralRemindersSheet';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  /** The state of the rows that the main button moves. */
  from: ReviewState;
  selection: Selection;
  onMove: () => Promise<void>;
}

export function SelectionBar({ from, selection, onMove }: SelectionBarProps): ReactElement {
  const { chosen, everyRow, start, stop, chooseEveryRow } = selection;
  const [reminding, setReminding] = useState(false);
  const moving = chosen.filter(({ state }) => state === from).length;
  const count = moving ? `${groupDigits(moving)} ` : '';
  const charges = chosen.filter(({ amountCents, transferId }) => amountCents < 0 && !transferId);
  return (
    <View style={styles.bar}>
      <ActionButton
        compact
        variant="secondary"
        label={everyRow ? 'Select none' : 'Select all'}
        onPress={everyRow ? start : chooseEveryRow}
        style={styles.button}
      />
      <ActionButton
        compact
        variant="secondary"
        label="Remind me"
        disabled={!charges.length}
        onPress={() => setReminding(true)}
        style={styles.button}
      />
      <ActionButton
        label={from === 'toReview' ? `Mark ${count}reviewed` : `Move ${count}back`}
        disabled={!moving}
        onPress={onMove}
        style={styles.main}
      />
      {reminding && <SeveralRemindersSheet transactions={charges} onClose={() => setReminding(false)} onSaved={stop} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs, marginTop: -SPACE.xs },
  button: { flexGrow: 1, minWidth: '45%' },
  main: { width: '100%' },
});
