import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { ActionButton } from '../../components/common/ActionButton';
import { SPACE } from '../../constants/tokens';
import { useBillDecisions } from '../../hooks/bills/useBillDecisions';
import { useOnline } from '../../hooks/data/useOnline';
import { periodWords } from '../../utils/billWords';

export function SettleButtons({ entry, style }: { entry: CalendarEntry; style?: StyleProp<ViewStyle> }): ReactElement {
  const { markPaid, skip } = useBillDecisions(entry);
  const button = { compact: true, variant: 'secondary', disabled: !useOnline(), style: styles.button } as const;
  return (
    <View style={[styles.row, style]}>
      <ActionButton {...button} label="It’s paid" onPress={() => markPaid()} />
      <ActionButton {...button} label={`Skip ${periodWords(entry)}`} onPress={skip} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
