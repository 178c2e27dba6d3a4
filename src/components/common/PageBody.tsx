import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, type ScrollView, View } from 'react-native';
import { COLUMN, CORNER, SPACE } from '../../constants/tokens';
import { themedStyles, usePalette } from '../../hooks/look/usePalette';
import { useRoom } from '../../hooks/look/useRoom';
import { FormScroll } from '../forms/FormScroll';

export interface PageBodyProps {
  /** A strip under the band, such as the offline notice. */
  banner?: ReactNode;
  /** A `<Panel raised>` that overlaps the band. */
  raised?: ReactNode;
  /** Keeps the raised card in view while the rest scrolls, where the screen has room for that. */
  pinned?: boolean;
  /** False for a page that brings its own list. Its children then get no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

const OVERLAP = SPACE.xl;
const LEAST_HEIGHT_TO_PIN = 560;

/** Everything under a page's band. */
export function PageBody({
  banner,
  raised,
  pinned,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}: PageBodyProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { height, textScale } = useRoom();
  const [refreshing, setRefreshing] = useState(false);
  const cardStays = !scroll || (pinned && height / textScale >= LEAST_HEIGHT_TO_PIN);

  function refresh(): void {
    const finish = (): void => setRefreshing(false);
    setRefreshing(true);
    onRefresh?.().then(finish, finish);
  }

  const card = raised ? (
    <View style={styles.raised}>
      <View style={[styles.overlap, !cardStays && styles.overscroll]} />
      <View style={[COLUMN, styles.gutters]}>{raised}</View>
    </View>
  ) : null;

  return (
    <>
      {raised ? (
        <View style={styles.bandFoot}>
          <View style={[COLUMN, styles.gutters]}>
            <View style={styles.rounded}>{banner}</View>
          </View>
        </View>
      ) : (
        <>
          <View style={styles.bandFoot} />
          {banner}
        </>
      )}
      {cardStays && card}
      {scroll ? (
        <FormScroll
          ref={scrollRef}
          // A page of plain text has nothing else that a keyboard could scroll it by.
          tabIndex={0}
          contentContainerStyle={styles.grown}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={refresh}
                colors={[palette.band]}
                tintColor={raised && !cardStays ? palette.onBand : palette.secondary}
                style={styles.spinner}
              />
            )
          }
        >
          {!cardStays && card}
          <View style={[COLUMN, styles.gutters, styles.grown, styles.content]}>{children}</View>
        </FormScroll>
      ) : (
        <View style={[COLUMN, styles.filled]}>{children}</View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bandFoot: { paddingBottom: SPACE.sm, backgroundColor: palette.band },
  rounded: { borderRadius: CORNER.md, overflow: 'hidden' },
  raised: { zIndex: 1 },
  overlap: { position: 'absolute', top: 0, left: 0, right: 0, height: OVERLAP, backgroundColor: palette.band },
  // Pulling the page down shows more band, not a gap.
  overscroll: { top: -600, height: 600 + OVERLAP },
  spinner: { zIndex: 2 },
  gutters: { paddingHorizontal: SPACE.lg },
  content: { gap: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.xl },
  grown: { flexGrow: 1 },
  filled: { flex: 1 },
}));
