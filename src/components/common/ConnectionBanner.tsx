import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { countOf } from '../../../core/text';
import { COLUMN, SPACE } from '../../constants/tokens';
import { useDismissRefusal, useQueueState } from '../../hooks/data/useChanges';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshotLag } from '../../hooks/data/useSnapshot';
import { useLowWindow } from '../../hooks/look/useCramped';
import { themedStyles } from '../../hooks/look/usePalette';
import { ageWords } from '../../utils/instantWords';
import { refusalWords } from '../../utils/refusalWords';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Words } from './Words';

/** For a page's `banner`: says when what is on screen is not what the server has, and when a change was refused. */
export function ConnectionBanner(): ReactElement {
  const online = useOnline();
  const { waiting, refused } = useQueueState();
  const { fetchedAt, lagging, tooOld } = useSnapshotLag();
  const dismiss = useDismissRefusal();
  const [refusal] = refused;
  const low = useLowWindow();

  const age = fetchedAt ? `Last updated ${ageWords(fetchedAt)}.` : '';
  const unsent = (when: string): string =>
    waiting.length ? `${countOf(waiting.length, 'change')} will be sent ${when}.` : '';
  // A banner does not scroll away, and with large text these lines would cover most of the page.
  const lines = (when: string): string => (low ? '' : [unsent(when), age].filter(Boolean).join('\n'));

  return (
    <>
      {!online && (
        <Notice strip icon="cloud-offline-outline" title="You’re offline" message={lines('when you’re back online')} />
      )}
      {online && lagging && fetchedAt && (
        <Notice
          strip
          icon="time-outline"
          title={tooOld ? 'This app needs an update' : 'Still trying to update'}
          message={lines('as soon as we can')}
        />
      )}
      {refusal && <RefusalNotice {...refusalWords(refusal)} onDismiss={() => dismiss(refusal.key)} />}
    </>
  );
}

/** What the member typed can be long, so it scrolls in a few lines, and can be copied. */
function RefusalNotice({
  title,
  message,
  onDismiss,
}: {
  title: string;
  message: string;
  onDismiss: () => unknown;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.ground}>
      <View style={[COLUMN, styles.refusal]}>
        <Icon name="information-circle-outline" tone="amber" />
        <ScrollView tabIndex={0} style={styles.wording}>
          <Words variant="small" weight="semibold">
            {title}
          </Words>
          <Words selectable variant="small">
            {message}
          </Words>
        </ScrollView>
        <IconButton icon="close" size={20} label="Dismiss" onPress={onDismiss} style={styles.dismiss} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { backgroundColor: palette.amberTint },
  refusal: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  wording: { flex: 1, maxHeight: 110 },
  dismiss: { marginTop: -SPACE.md },
}));
