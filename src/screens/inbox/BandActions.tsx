import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupDigits } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { IconButton } from '../../components/common/IconButton';
import { SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';
import { useRoom } from '../../hooks/look/useRoom';

interface BandActionsProps {
  onSearch?: () => void;
  /** Given while the member is selecting, and shown in place of "Review all". */
  onCancel?: () => void;
  /** How many "Review all" would clear, and whether it would leave any. */
  reviewable: number;
  leavesSome: boolean;
  onReviewAll: () => unknown;
}

/** A longer number, or a narrower band, would push the button off its line. */
const MOST_NAMED = 99;
const LEAST_WIDTH_FOR_LONG_LABEL = 375;

function reviewLabel(count: number, leavesSome: boolean, short: boolean): string {
  if (!leavesSome) return 'Review all';
  if (short) return `Review ${groupDigits(count)}`;
  return count > MOST_NAMED ? 'Review the rest' : `Review the other ${count === 1 ? 'one' : count}`;
}

export function BandActions({
  onSearch,
  onCancel,
  reviewable,
  leavesSome,
  onReviewAll,
}: BandActionsProps): ReactElement {
  const { width, textScale } = useRoom();
  const cramped = useCramped();
  const label =
    reviewable > 0 && reviewLabel(reviewable, leavesSome, !cramped && width / textScale < LEAST_WIDTH_FOR_LONG_LABEL);
  return <Buttons {...{ onSearch, onCancel, onReviewAll, label, cramped }} />;
}

type ButtonsProps = Omit<BandActionsProps, 'reviewable' | 'leavesSome'> & { label: string | false; cramped: boolean };

/** A review redraws these only if it changes the label. */
const Buttons = memo(function Buttons({ onSearch, onCancel, onReviewAll, label, cramped }: ButtonsProps) {
  const reviewAll = !onCancel && label;
  const endsInIcon = !onCancel && (!label || cramped);
  return (
    <View style={[styles.actions, endsInIcon && styles.atEdge]}>
      {onSearch && <IconButton icon="search-outline" label="Search" tone="onBand" onPress={onSearch} />}
      {onCancel && <ActionButton variant="band" label="Cancel" onPress={onCancel} />}
      {reviewAll && cramped && (
        <IconButton icon="checkmark-done" label={reviewAll} tone="onBand" onPress={onReviewAll} />
      )}
      {reviewAll && !cramped && <ActionButton variant="band" label={reviewAll} onPress={onReviewAll} />}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  atEdge: { marginRight: -10 },
});
