import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/common/Chips';
import { TextLink } from '../../components/common/TextLink';
import { SPACE } from '../../constants/tokens';
import { LARGEST_TAB_SCALE } from '../../constants/typography';
import { useRoom } from '../../hooks/look/useRoom';
import type { InboxFilter } from '../../navigation/types';

interface ControlsProps {
  filter: InboxFilter;
  onShow: (filter: InboxFilter) => void;
  /** Starts selecting rows. */
  onSelect?: () => void;
}

const FILTERS: { value: InboxFilter; label: string }[] = [
  { value: 'toReview', label: 'To review' },
  { value: 'reviewed', label: 'Reviewed' },
  { value: 'reminders', label: 'Reminders' },
];

const LEAST_WIDTH_FOR_FULL_CHIPS = 390;

/** The filters and "Select", on one line. A review does not redraw them. */
export const Controls = memo(function Controls({ filter, onShow, onSelect }: ControlsProps) {
  const narrow = useRoom().width < LEAST_WIDTH_FOR_FULL_CHIPS;
  return (
    <View style={styles.controls}>
      <View style={styles.filters}>
        <ChipGroup
          fill={narrow}
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={onShow}
          largestScale={LARGEST_TAB_SCALE}
        />
      </View>
      {onSelect && <TextLink label="Select" onPress={onSelect} style={styles.select} />}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  filters: { flex: 1 },
  select: { marginLeft: SPACE.xs, justifyContent: 'flex-end' },
});
