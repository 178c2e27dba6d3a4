import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Role } from '../../../core/members/api';
import type { Thread } from '../../../core/support/api';
import { ActionButton } from '../../components/common/ActionButton';
import { Words } from '../../components/common/Words';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { instantWords } from '../../utils/instantWords';
import { ThreadStatus } from './ThreadStatus';
import { threadTitle } from './threadWords';

interface ConversationProps {
  thread: Thread;
  reader: Role;
  /** Absent once the first message is shown. */
  onShowEarlier?: () => unknown;
}

/** A thread's messages, with the reader's own side at the right. */
export function Conversation({ thread, reader, onShowEarlier }: ConversationProps): ReactElement {
  const styles = useStyles();
  const authors = { member: thread.memberEmail ?? 'You', staff: 'Support' };
  return (
    <>
      <View style={styles.heading}>
        <Words level={2} variant="section" style={styles.title}>
          {threadTitle(thread)}
        </Words>
        <ThreadStatus thread={thread} />
      </View>
      {onShowEarlier && <ActionButton variant="quiet" label="Show earlier messages" onPress={onShowEarlier} />}
      <View role="log" aria-label="Messages" style={styles.messages}>
        {thread.messages.map(({ id, authorRole, text, createdAt }) => {
          const own = authorRole === reader;
          return (
            <View key={id} style={[styles.message, own && styles.ownMessage]}>
              <View style={[styles.bubble, own && styles.ownBubble]}>
                <Words selectable>{text}</Words>
              </View>
              <Words variant="caption" tone="secondary" style={styles.byline}>
                {`${authors[authorRole]} · ${instantWords(createdAt)}`}
              </Words>
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.xs },
  title: { flex: 1 },
  messages: { gap: SPACE.md },
  message: { alignItems: 'flex-start', gap: SPACE.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  ownBubble: { backgroundColor: palette.blueTint },
  byline: { maxWidth: '100%' },
}));
