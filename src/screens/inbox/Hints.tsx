import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ReviewState } from '../../../core/inbox/api';
import { IconButton } from '../../components/common/IconButton';
import { Words } from '../../components/common/Words';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { hasKeyboard } from '../../utils/keyboard';
import { ReminderQuestion } from '../reminders/ReminderQuestion';

interface ToReviewHeaderProps {
  /** Whether a question about a repayment may be asked here. */
  asks: boolean;
  /** Given while the tip on swiping shows. */
  onHideHint?: () => void;
}

export function ToReviewHeader({ asks, onHideHint }: ToReviewHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {asks && <ReminderQuestion style={styles.question} />}
      {onHideHint && (
        <View style={styles.swipe}>
          <Words variant="caption" style={styles.wording}>
            Swipe right to review, left to get paid back.
          </Words>
          <IconButton icon="close" size={16} label="Hide this tip" onPress={onHideHint} style={styles.hide} />
        </View>
      )}
    </>
  );
}

export const KeysHint = memo(function KeysHint({ state }: { state: ReviewState }) {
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
});

const useStyles = themedStyles((palette) => ({
  swipe: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: CORNER.sm,
    backgroundColor: palette.blueTint,
  },
  question: { marginHorizontal: SPACE.lg, marginTop: SPACE.xs },
  wording: { flex: 1, paddingVertical: SPACE.xs },
  hide: { marginVertical: -6 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg, padding: SPACE.sm },
}));
