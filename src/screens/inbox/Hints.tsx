import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReviewState } from '../../../core/inbox/api';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Words } from '../../components/common/Words';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { hasKeyboard } from '../../utils/keyboard';

export function SwipeHint({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.swipe}>
      <Icon name="swap-horizontal" tone="blue" />
      <Words variant="small" style={styles.wording}>
        Swipe right to review, or left to be reminded to get paid back.
      </Words>
      <IconButton icon="close" size={18} label="Hide this tip" onPress={onDismiss} />
    </View>
  );
}

export function KeysHint({ state }: { state: ReviewState }): ReactElement | null {
  const styles = useStyles();
  if (!hasKeyboard()) return null;
  const keys = {
    'J K': 'move',
    E: state === 'toReview' ? 'review' : 'move back',
    R: 'remind',
    X: 'select',
    Z: 'undo',
    '/': 'search',
  };
  return (
    <View style={styles.keys}>
      {Object.entries(keys).map(([key, does]) => (
        <Words key={key} variant="caption" tone="secondary">
          <Words variant="caption" weight="semibold">
            {key}
          </Words>
          {` ${does}`}
        </Words>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  swipe: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.xs,
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    backgroundColor: palette.blueTint,
  },
  wording: { flex: 1, marginLeft: SPACE.md },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg, padding: SPACE.sm },
}));
