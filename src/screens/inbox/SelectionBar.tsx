import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewState } from '../../../core/inbox/api';
import { groupDigits } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { SPACE } from '../../constants/tokens';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  state: ReviewState;
  selection: Selection;
  onMove: () => Promise<void>;
}

export function SelectionBar({ state, selection, onMove }: SelectionBarProps): ReactElement {
  const { chosen, everyRow, start, chooseEveryRow } = selection;
  const count = chosen.length ? `${groupDigits(chosen.length)} ` : '';
  return (
    <View style={styles.bar}>
      <ActionButton
        variant="secondary"
        label={everyRow ? 'Select none' : 'Select all'}
        onPress={everyRow ? start : chooseEveryRow}
        style={styles.button}
      />
      <ActionButton
        label={state === 'toReview' ? `Mark ${count}reviewed` : `Move ${count}back`}
        disabled={!chosen.length}
        onPress={onMove}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
