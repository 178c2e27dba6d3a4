import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InboxHead } from '../../../core/inbox/api';
import { ActionButton } from '../../components/common/ActionButton';
import { IconButton } from '../../components/common/IconButton';
import { SPACE } from '../../constants/tokens';

interface BandActionsProps {
  onSearch?: () => void;
  label?: string;
  onPress: () => unknown;
}

/** A longer number would push the button off its line. */
const MOST_NAMED = 99;

/** Undefined when there is nothing for the button to review. */
export function reviewAllLabel({ toReviewCount, worthALookCount }: InboxHead): string | undefined {
  const others = toReviewCount - worthALookCount;
  if (others <= 0) return undefined;
  if (!worthALookCount) return 'Review all';
  return others > MOST_NAMED ? 'Review the rest' : `Review the other ${others === 1 ? 'one' : others}`;
}

export const BandActions = memo(function BandActions({ onSearch, label, onPress }: BandActionsProps) {
  return (
    <View style={styles.actions}>
      {onSearch && (
        <IconButton
          icon="search-outline"
          label="Search"
          tone="onBand"
          onPress={onSearch}
          style={!label && styles.atEdge}
        />
      )}
      {label && <ActionButton variant="band" label={label} onPress={onPress} style={styles.button} />}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  atEdge: { marginRight: -10 },
  button: { flexShrink: 1 },
});
